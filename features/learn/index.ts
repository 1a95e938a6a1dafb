export { LectureScreen } from './lecture/LectureScreen';
export { LearnScreen } from './list/LearnScreen';
export { ProgressSync, useLecturesDone } from './useProgress';
