import { FontDisplay, type FontSource } from 'expo-font';

const swapped = (uri: string): FontSource => ({ uri, display: FontDisplay.SWAP });

// The subsets are a fifth of the size. Rare syllables that they lack come from the system's font.
export const fontFiles: Record<string, FontSource> = {
  'Pretendard-regular': swapped(
    require('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2'),
  ),
  'Pretendard-semibold': swapped(
    require('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2'),
  ),
  'Pretendard-bold': swapped(require('pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2')),
};

export const fontFamily = (weight: string) => `Pretendard-${weight}, system-ui, sans-serif`;

/** The reader's text size in the browser's settings, which sizes in pixels would otherwise ignore. */
export const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
