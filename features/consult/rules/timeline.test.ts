import { expect, test } from 'vitest';
import { sampleMessage } from '@/dev/sampleThread';
import { timeline } from './timeline';

test('days start at the device’s midnight, and a run ends with its sender or its minute', () => {
  const sent = [
    ['advisor', '2027-01-04T23:59:01'],
    ['advisor', '2027-01-04T23:59:30'],
    ['member', '2027-01-04T23:59:59'],
    ['member', '2027-01-05T00:00:00'],
    ['member', '2027-01-05T00:01:00'],
  ] as const;
  const entries = timeline(
    sent.map(([sender_id, time], index) =>
      sampleMessage(index + 1, { sender_id, created_at: new Date(time).toISOString() }),
    ),
  );
  const numbersWith = (flag: 'startsDay' | 'startsRun' | 'endsRun') =>
    entries.filter((entry) => entry[flag]).map(({ message }) => message.number);
  expect(numbersWith('startsDay')).toEqual([1, 4]);
  expect(numbersWith('startsRun')).toEqual([1, 3, 4, 5]);
  expect(numbersWith('endsRun')).toEqual([2, 3, 4, 5]);
});
