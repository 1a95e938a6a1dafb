import { expect, test } from 'vitest';
import { testLecture, testProgress } from '@/dev/lectures';
import { offlineBytes, offlineCopy } from './offlineCopy';

const catalogue = (length: number, notes: string) => Array.from({ length }, () => testLecture({ notes }));
const bytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

test('300 lectures with 1,000 Korean characters of notes each are kept whole', () => {
  const lectures = catalogue(300, '가'.repeat(1000));
  expect(offlineCopy(lectures, {})).toEqual(lectures);
});

test('a larger catalogue keeps its whole list, and the notes of begun lectures first', () => {
  const lectures = catalogue(2000, '가'.repeat(20_000));
  const copy = offlineCopy(lectures, { [lectures[1999].id]: testProgress(10) });
  expect(bytesOf(copy)).toBeLessThanOrEqual(offlineBytes);
  expect(copy.map(({ id }) => id)).toEqual(lectures.map(({ id }) => id));
  expect([0, 1998, 1999].map((index) => copy[index].notes !== null)).toEqual([true, false, true]);
});

test('not even the list may outgrow the room', () => {
  expect(bytesOf(offlineCopy(catalogue(20_000, ''), {}))).toBeLessThanOrEqual(offlineBytes);
});
