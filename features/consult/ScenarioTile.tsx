import { Card } from '@/components/ui/Card';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useTextScale';

type Props = { name: string; detail: string; variant: 'plain' | 'sunken'; onPress?: () => void };

export function ScenarioTile({ name, detail, variant, onPress }: Props) {
  const large = useLargeText();
  return (
    <Card variant={variant} onPress={onPress}>
      <Row gap="md">
        {!large && <IconCircle name="storefront-outline" />}
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
    </Card>
  );
}
