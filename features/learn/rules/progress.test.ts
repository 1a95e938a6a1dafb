import { expect, test } from 'vitest';
import { testLecture, testProgress } from '@/dev/lectures';
import { isAtEnd, resumePosition, withServerRow } from './progress';

test('a lecture is done at 95%', () => {
  expect([341, 342].map((second) => isAtEnd(second, 360))).toEqual([false, true]);
});

test.each([
  ['a new lecture', undefined, 0],
  ['a begun lecture', testProgress(130), 130],
  ['a finished lecture', testProgress(342, { completed: true }), 0],
  ['a second viewing', testProgress(130, { completed: true }), 130],
  ['a video that is longer than the catalogue says', testProgress(400), 400],
])('where %s opens', (_, progress, second) => expect(resumePosition(testLecture(), progress)).toBe(second));

test('the server’s row replaces an earlier position, and not a later one', () => {
  const held = testProgress(10, { pending: true, minute: 2 });
  expect(withServerRow(held, testProgress(99, { minute: 1 }))).toBe(held);
  expect(withServerRow(held, testProgress(5, { minute: 3 }))).toEqual(testProgress(5, { minute: 3 }));
});

test('a finish on either side survives, and an unsent one is still sent', () => {
  const later = testProgress(5, { minute: 1 });
  expect(withServerRow(later, testProgress(360, { completed: true }))).toEqual({ ...later, completed: true });
  expect(withServerRow(testProgress(360, { completed: true, pending: true }), later)).toEqual({
    ...later,
    completed: true,
    pending: true,
  });
});
