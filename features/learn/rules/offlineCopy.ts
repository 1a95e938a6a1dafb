import type { Lecture } from './lecture';
import type { ProgressByLecture } from './progress';

/** A quarter of what a browser stores, and well under Android's 2 MB for one value. */
export const offlineBytes = 1_250_000;

/**
 * As much of the catalogue as may be kept beside the user's own work. The list comes before any notes,
 * and lectures that the user has begun come before the others.
 */
export function offlineCopy(
  lectures: Lecture[],
  progress: ProgressByLecture,
  room = offlineBytes,
): Lecture[] {
  const encoder = new TextEncoder();
  const wanted = [
    ...lectures.filter(({ id }) => progress[id]),
    ...lectures.filter(({ id }) => !progress[id]),
  ];
  const fits = (value: unknown) => room > 0 && (room -= encoder.encode(JSON.stringify(value)).length + 1) > 0;

  const listed = new Set(wanted.filter((lecture) => fits({ ...lecture, notes: null })));
  const whole = new Set(wanted.filter(({ notes }) => notes === '' || fits(notes)));
  return lectures
    .filter((lecture) => listed.has(lecture))
    .map((lecture) => (whole.has(lecture) ? lecture : { ...lecture, notes: null }));
}
