import type { learn as english } from '@/locales/en/learn';
import type { Translation } from '@/locales/translation';

export const learn: Translation<typeof english> = {
  empty: '아직 강의가 없어요.',
};
