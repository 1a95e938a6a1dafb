import type { consult as english } from '@/locales/en/consult';
import type { Translation } from '@/locales/translation';

export const consult: Translation<typeof english> = {
  empty: '아직 상담이 없어요.',
};
