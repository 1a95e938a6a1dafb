import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { maxTextScale, textStyle, textStyles, type TextVariant } from '@/styles/text';
import { useColors } from '@/styles/theme';
import type { Color } from '@/styles/tokens';

type Props = TextProps & {
  variant?: TextVariant;
  color?: Color;
  align?: 'center' | 'right';
  /** Digits of one width, for figures that change or line up. */
  tabular?: boolean;
  /** Limits enlargement where there is no room to grow, as in the tab bar. */
  maxScale?: number;
};

export function Text({ variant = 'body', color = 'text', align, tabular, maxScale, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? maxTextScale(variant)}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        maxScale ? textStyle(variant, maxScale) : textStyles[variant],
        { color: colors[color] },
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
