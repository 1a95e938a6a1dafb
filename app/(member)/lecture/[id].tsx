export { LectureScreen as default } from '@/features/learn';
