export { CalculatorsScreen as default } from '@/features/shell';
