import { StyleSheet, View } from 'react-native';
import { useColors } from '@/styles/theme';
import { radius, type Color } from '@/styles/tokens';

type Props = { /** From 0 to 1. */ share: number; color?: Color; track?: Color };

/** A bar is decoration: the text or the control's name beside it says how far along it is. */
export function ProgressBar({ share, color = 'bright', track = 'outline' }: Props) {
  const colors = useColors();
  const width = `${100 * Math.min(1, share)}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: colors[track] }]}>
      {share > 0 && <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
