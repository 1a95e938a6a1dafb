import type { Lecture, Topic } from './lecture';
import { resumePosition, secondsWatched, type ProgressByLecture } from './progress';

export const courseOf = (lectures: Lecture[], topic: Topic) =>
  lectures.filter(({ category }) => category === topic);

export type Standing = ReturnType<typeof standingIn>;

export function standingIn(lectures: Lecture[], progress: ProgressByLecture) {
  return {
    total: lectures.length,
    done: lectures.filter(({ id }) => progress[id]?.completed).length,
    secondsLeft: lectures.reduce(
      (sum, lecture) => sum + lecture.duration_s - secondsWatched(lecture, progress[lecture.id]),
      0,
    ),
  };
}

/** Of the lectures that were left part-way, the one watched last. */
export function lectureToContinue(lectures: Lecture[], progress: ProgressByLecture) {
  const watchedAt = ({ id }: Lecture) => Date.parse(progress[id]?.updated_at ?? '');
  return lectures
    .filter((lecture) => resumePosition(lecture, progress[lecture.id]) > 0)
    .sort((a, b) => watchedAt(b) - watchedAt(a))
    .at(0);
}

/** The course's next lecture that is not done, then one that was skipped, then simply the next. */
export function upNext(course: Lecture[], current: Lecture, progress: ProgressByLecture) {
  const index = course.findIndex(({ id }) => id === current.id);
  const later = course.slice(index + 1);
  return [...later, ...course.slice(0, index)].find(({ id }) => !progress[id]?.completed) ?? later.at(0);
}
