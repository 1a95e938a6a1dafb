import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleMessage, sampleThread } from '@/dev/sampleThread';
import { cacheLimits, threadsToEvict, trimList, trimThread } from './cache';

const ofLengths = (lengths: number[]) =>
  lengths.map((length, index) => sampleMessage(index + 1, { body: '가'.repeat(length) }));

test('a saved thread is an unbroken end of the whole, within its limit, and knows what it lacks', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 2000 }), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(lengths.map(ofLengths), (messages) => {
      const saved = trimThread(sampleThread({ messages }));
      const dropped = messages.length - saved.messages.length;
      expect(JSON.stringify(saved).length).toBeLessThanOrEqual(cacheLimits.thread);
      expect(saved.messages).toEqual(messages.slice(dropped));
      expect(saved.messages.length).toBeGreaterThanOrEqual(Math.min(messages.length, 35));
      expect(saved.hasOlder).toBe(dropped > 0);
    }),
  );
});

test('closed threads make room first, then quiet ones, and never the one being saved', () => {
  const full = trimThread(sampleThread({ messages: ofLengths(Array(100).fill(2000)) }));
  const active = [1, 2, 3, 4, 5].map((day) => ({
    ...full,
    id: `day ${day}`,
    last_at: `2027-01-0${day}T00:00:00.000Z`,
  }));
  const closed = { ...full, id: 'closed', status: 'closed' as const };
  expect(threadsToEvict(full, [closed, ...active])).toEqual(['day 1', 'closed']);
  expect(threadsToEvict(closed, active)).toEqual(['day 1']);
  expect(threadsToEvict(closed, [closed, ...active.slice(1)])).toEqual([]);
});

test('a long list is saved without its closed tail', () => {
  const closed = Array(cacheLimits.summaries).fill(sampleThread({ status: 'closed' }));
  const saved = trimList([...closed, sampleThread({ id: 'old', last_at: '2020-01-01T00:00:00.000Z' })]);
  expect(saved).toHaveLength(cacheLimits.summaries);
  expect(saved[0]?.id).toBe('old');
});
