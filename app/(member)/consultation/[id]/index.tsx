export { ThreadScreen as default } from '@/features/consult';
