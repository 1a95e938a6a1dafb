import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/styles/theme';
import { radius, type Color, type Tone } from '@/styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Loaded at the start. Otherwise each icon is drawn twice, first as a blank. */
export const iconFont = Ionicons.font;

/** Icons are decoration: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: { name: IconName; size?: number; color?: Color }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export function IconCircle({
  name,
  size = 40,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
