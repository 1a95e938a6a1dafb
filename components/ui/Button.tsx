import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/styles/theme';
import { radius, size, space, type Color } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = { ink: Color; ground?: Color; outline?: Color };

const looks = {
  primary: { ink: 'onBrand', ground: 'brand' },
  outline: { ink: 'accent', outline: 'accent' },
  plain: { ink: 'text', ground: 'card', outline: 'outline' },
  danger: { ink: 'danger', ground: 'dangerTint' },
  onBrand: { ink: 'brand', ground: 'onBrand' },
  link: { ink: 'accent' },
} satisfies Record<string, Look>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, variant = 'primary', icon, small, busy, disabled, style }: Props) {
  const colors = useColors();
  const { ink, ground, outline }: Look = looks[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        small ? styles.small : styles.large,
        variant === 'link' && styles.link,
        ground && { backgroundColor: colors[ground] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'strong'}
        color={ink}
        align={variant === 'link' ? undefined : 'center'}
        maxScale={1.6}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  large: { minHeight: size.control, paddingHorizontal: space.xl, gap: space.sm },
  small: { paddingHorizontal: space.lg, gap: 6 },
  link: { paddingHorizontal: 0, borderRadius: radius.xs },
});
