import type { count as english } from '@/locales/en/count';
import type { Translation } from '@/locales/translation';

export const count: Translation<typeof english> = {
  empty: '아직 사진이 없어요.',
};
