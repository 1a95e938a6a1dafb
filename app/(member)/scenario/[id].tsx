export { EditorScreen as default } from '@/features/rent';
