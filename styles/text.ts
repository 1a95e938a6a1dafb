import { StyleSheet, type TextStyle } from 'react-native';
import { browserTextScale, fontFamily } from './fonts';
import { typeScale } from './tokens';

export type TextVariant = keyof typeof typeScale;

/** Large type grows less than body text, as it does in the systems' own apps. */
export function maxTextScale(variant: TextVariant) {
  const [fontSize] = typeScale[variant];
  return fontSize >= 28 ? 1.25 : fontSize >= 18 ? 1.6 : 2;
}

export function textStyle(variant: TextVariant, maxScale = maxTextScale(variant)): TextStyle {
  const [fontSize, lineHeight, weight] = typeScale[variant];
  const scale = Math.min(browserTextScale, maxScale);
  return { fontFamily: fontFamily(weight), fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    (Object.keys(typeScale) as TextVariant[]).map((variant) => [variant, textStyle(variant)]),
  ),
) as Record<TextVariant, TextStyle>;

/** An upper bound on the width of a figure and its unit, from the widths of Pretendard Bold's characters. */
export function figureWidth(text: string, variant: TextVariant) {
  const ems = (character: string) =>
    /[,. ]/.test(character) ? 0.3 : /[\da-ln-zL+−]/.test(character) ? 0.66 : 1.05;
  return [...text].reduce((sum, character) => sum + ems(character), 0) * typeScale[variant][0];
}
