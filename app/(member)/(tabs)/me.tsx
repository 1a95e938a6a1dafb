export { MeScreen as default } from '@/features/shell';
