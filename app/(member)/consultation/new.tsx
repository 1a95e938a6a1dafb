export { AskScreen as default } from '@/features/consult';
