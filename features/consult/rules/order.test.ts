import { expect, test } from 'vitest';
import { sampleThread } from '@/dev/sampleThread';
import { inGroups } from './order';

const day = (number: number) => `2027-01-0${number}T00:00:00.000Z`;
const list = [
  sampleThread({ id: 'closed', status: 'closed', last_at: day(9) }),
  sampleThread({ id: 'closed unread', status: 'closed', last_at: day(8), unread: 1 }),
  sampleThread({ id: 'answered', status: 'answered', last_at: day(7) }),
  sampleThread({ id: 'recent', waiting_since: day(3), last_at: day(3) }),
  sampleThread({ id: 'reminded', waiting_since: day(1), last_at: day(6) }),
];
const order = (userId: string) =>
  inGroups(list, userId).map(({ key, data }) => [key, data.map(({ id }) => id)]);

test('an advisor sees the longest wait first, however lately that member wrote', () => {
  expect(order('advisor')).toEqual([
    ['waiting', ['reminded', 'recent']],
    ['answered', ['answered']],
    ['closed', ['closed unread', 'closed']],
  ]);
});

test('a member sees the latest first, and a closed thread sinks once it is read', () => {
  expect(order('member')).toEqual([['mine', ['closed unread', 'answered', 'reminded', 'recent', 'closed']]]);
});
