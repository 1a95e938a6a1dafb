import type { FontSource } from 'expo-font';

export const fontFiles: Record<string, FontSource> = {
  'Pretendard-regular': require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  'Pretendard-semibold': require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  'Pretendard-bold': require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};

export const fontFamily = (weight: string) => `Pretendard-${weight}`;

/** Phones scale text themselves. */
export const browserTextScale: number = 1;
