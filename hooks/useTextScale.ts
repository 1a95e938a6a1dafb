import { useWindowDimensions } from 'react-native';
import { browserTextScale } from '@/styles/fonts';

/** How much the reader has enlarged text. */
export const useTextScale = () => useWindowDimensions().fontScale * browserTextScale;

/** Whether text is so large that what stands side by side should be stacked. */
export const useLargeText = () => useTextScale() > 1.3;
