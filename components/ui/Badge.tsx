import { StyleSheet } from 'react-native';
import { useColors } from '@/styles/theme';
import { radius, space, type Tone } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone?: Tone | 'brand'; icon?: IconName };

export function Badge({ label, tone = 'accent', icon }: Props) {
  const backgroundColor = useColors()[tone === 'brand' ? tone : (`${tone}Tint` as const)];
  const ink = tone === 'brand' ? 'onBrand' : tone;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.card, paddingHorizontal: 10, paddingVertical: space.xs, maxWidth: '100%' },
});
