import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Touchable } from './Touchable';

type Props = ViewProps & {
  variant?: 'plain' | 'brand' | 'tint' | 'sunken';
  onPress?: () => void;
  disabled?: boolean;
};

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ variant = 'plain', onPress, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.sm },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  brand: { backgroundColor: colors.brand },
  tint: { backgroundColor: colors.accentTint },
  sunken: { backgroundColor: colors.sunken, borderRadius: radius.field, padding: space.md },
  divider: { height: 1, backgroundColor: colors.outline },
}));
