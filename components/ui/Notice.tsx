import { StyleSheet } from 'react-native';
import { useLargeText } from '@/hooks/useTextScale';
import { useColors } from '@/styles/theme';
import { radius, size, space, type Tone } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** A tinted line that says what is going on, with at most one thing to do about it. */
export function Notice({ message, tone = 'info', icon, action }: Props) {
  const urgent = tone === 'danger' || tone === 'warning';
  const stacked = useLargeText();
  const backgroundColor = useColors()[`${tone}Tint`];
  const button = action && (
    <Touchable onPress={() => action.onPress()}>
      <Text variant="label" color={tone} align="right" style={styles.action}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Column style={[styles.notice, { backgroundColor }]}>
      <Row style={styles.line}>
        <Icon name={icon ?? (urgent ? 'alert-circle' : 'information-circle')} color={tone} />
        <Text role={urgent ? 'alert' : 'status'} variant="label" color={tone} style={styles.message}>
          {message}
        </Text>
        {!stacked && button}
      </Row>
      {stacked && button}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field, paddingHorizontal: space.md },
  line: { minHeight: size.target },
  message: { flex: 1, paddingVertical: space.md },
  action: { textDecorationLine: 'underline' },
});
