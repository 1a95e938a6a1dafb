export { LearnScreen } from './LearnScreen';
export const useLecturesDone = (): number => 0;
