import { StyleSheet } from 'react-native';
import { useColors } from '@/styles/theme';
import { radius, size, type Color } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Look = { ink: Color; ground?: Color };

const looks = {
  filled: { ink: 'text', ground: 'sunken' },
  primary: { ink: 'onBrand', ground: 'brand' },
  onBrand: { ink: 'onBrand', ground: 'onBrandLine' },
  bare: { ink: 'muted' },
} satisfies Record<string, Look>;

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'filled', disabled }: Props) {
  const colors = useColors();
  const { ink, ground }: Look = looks[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, ground && { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.target, height: size.target, borderRadius: radius.pill, alignItems: 'center' },
});
