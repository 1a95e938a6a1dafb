import { expect, test } from 'vitest';
import { testLecture, testProgress } from '@/dev/lectures';
import { lectureToContinue, standingIn, upNext } from './course';
import { inAdminOrder } from './lecture';

const course = ['a', 'b', 'c', 'd'].map((id) => testLecture({ id }));
const [a, b, c, d] = course;
const done = testProgress(360, { completed: true, minute: 9 });

test('lectures go by sort, then by topic and title', () => {
  const ordered = [
    testLecture({ sort: -1, category: 'expansion' }),
    testLecture({ sort: 2, title: 'A' }),
    testLecture({ sort: 2, title: 'B' }),
    testLecture({ sort: 2, title: 'A', category: 'rx' }),
    testLecture({ sort: 10 }),
  ];
  expect(inAdminOrder([...ordered].reverse())).toEqual(ordered);
});

test('a course counts its own finished lectures, and what is left of the others', () => {
  const progress = {
    a: testProgress(20, { completed: true }),
    b: testProgress(130),
    c: testProgress(999),
    other: done,
  };
  expect(standingIn(course, progress)).toEqual({ total: 4, done: 1, secondsLeft: 230 + 360 });
});

test('“Continue watching” offers the lecture that was last left part-way', () => {
  const progress = { a: testProgress(50, { minute: 1 }), b: testProgress(20, { minute: 2 }), c: done };
  expect(lectureToContinue(course, progress)).toBe(b);
  expect(lectureToContinue([a, c], progress)).toBe(a);
  expect(lectureToContinue([c, d], progress)).toBeUndefined();
});

test('“Up next” skips what is done, and goes back for what was skipped', () => {
  expect(upNext(course, b, {})).toBe(c);
  expect(upNext(course, b, { c: done })).toBe(d);
  expect(upNext(course, b, { c: done, d: done })).toBe(a);
  expect(upNext(course, b, { a: done, c: done, d: done })).toBe(c);
  expect(upNext(course, d, { a: done, b: done, c: done })).toBeUndefined();
});
