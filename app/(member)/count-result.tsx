export { ResultScreen as default } from '@/features/count';
