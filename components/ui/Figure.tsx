import { useState } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { figureWidth, maxTextScale, textStyles, type TextVariant } from '@/styles/text';
import type { Color } from '@/styles/tokens';
import { Text } from './Text';

type Props = {
  children: string;
  variant: TextVariant;
  color?: Color;
  align?: 'right';
  testID?: string;
  /** Small words after the number, which may wrap. */ suffix?: string;
};

/** A number on one line, as wide as its parent. It shrinks to fit, since a cut or wrapped number misleads. */
export function Figure({ children, variant, suffix, ...rest }: Props) {
  const [room, setRoom] = useState(Infinity);
  const scale = Math.min(useTextScale(), maxTextScale(variant));
  const needed = figureWidth(children, variant) * scale;
  const { fontSize = 0 } = textStyles[variant];
  return (
    // A hidden screen measures 0.
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}>
      <Text
        variant={variant}
        tabular
        style={needed > room && { fontSize: (fontSize * room) / needed }}
        {...rest}
      >
        {children}
        {suffix && <Text variant="detail" color="muted">{` ${suffix.replaceAll(' ', '\u00a0')}`}</Text>}
      </Text>
    </View>
  );
}
