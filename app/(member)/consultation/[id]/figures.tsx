export { FiguresScreen as default } from '@/features/consult';
