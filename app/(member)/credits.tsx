export { CreditsScreen as default } from '@/features/account';
