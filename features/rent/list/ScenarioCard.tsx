import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/lib/format';
import { space } from '@/styles/tokens';
import { differingFigures } from '../rules/compare';
import { calculateProfit } from '../rules/profit';
import { isPending, type Scenario } from '../rules/scenario';
import { useScenario } from '../useScenarios';
import { monthsText } from '../wording';

type Props = { scenario: Scenario; onMenu: (id: string) => void };

export const ScenarioCard = memo(function ScenarioCard({ scenario, onMenu }: Props) {
  const { t } = useTranslation();
  const { net, payback } = calculateProfit(scenario);
  const source = useScenario(scenario.source_id);
  const changed = source ? differingFigures([source, scenario]).length : 0;

  return (
    <View testID="scenario">
      <Card onPress={() => router.push(`/scenario/${scenario.id}`)} style={styles.card}>
        <Row spread wrap style={styles.title}>
          <Text variant="strong">{scenario.name}</Text>
          {isPending(scenario) ? (
            <Badge tone="warning" label={t('rent.sync.pending')} />
          ) : (
            <Text variant="caption" color="muted">
              {t('rent.sync.synced')}
            </Text>
          )}
        </Row>
        <Figure variant="figure" color={net < 0 ? 'danger' : 'text'} suffix={t('rent.list.aMonth')}>
          {formatWon(net)}
        </Figure>
        <Text variant="detail" color="muted">
          {payback === null
            ? t('rent.noPayback')
            : t('rent.list.paysBack', { months: monthsText(t, payback) })}
          {changed > 0 && ` · ${t('rent.list.changed', { count: changed })}`}
        </Text>
      </Card>
      <View style={styles.menu}>
        <IconButton
          variant="bare"
          icon="ellipsis-horizontal"
          label={t('rent.list.actionsFor', { name: scenario.name })}
          onPress={() => onMenu(scenario.id)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs },
  title: { minHeight: 24, paddingRight: space.huge, rowGap: 0 },
  menu: { position: 'absolute', top: 7, right: space.xs },
});
