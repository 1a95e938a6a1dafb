import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/styles/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };
type KeyEvent = GestureResponderEvent & { key: string };

/** The base of every control: a role, room for a thumb, and a sign that it was pressed. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  // In a browser, Pressable answers Space only for buttons. Radios, checkboxes and tabs should too.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      {...spaceKey}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
