export { CompareScreen as default } from '@/features/rent';
