import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/lib/format';
import { themedStyles } from '@/styles/theme';
import { chartColors, radius } from '@/styles/tokens';
import type { Profit } from '../rules/profit';

const parts = [
  { name: 'net', color: chartColors.green, of: ({ net }: Profit) => net },
  { name: 'premises', color: chartColors.blue, of: ({ costs }: Profit) => costs.rent + costs.maintenance },
  { name: 'labor', color: chartColors.amber, of: ({ costs }: Profit) => costs.labor },
  {
    name: 'rest',
    color: chartColors.grey,
    of: ({ costs }: Profit) => costs.other + costs.interest + costs.amortisation,
  },
] as const;

/** How the gross profit divides. With a loss, it shows the costs alone. */
export function MoneyBar({ profit }: { profit: Profit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const whole = Math.max(profit.gross, profit.totalCost);
  const label = parts
    .map(({ name, of }) => `${t(`rent.report.parts.${name}`)} ${formatWon(of(profit))}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {parts.map(
        ({ name, color, of }) =>
          of(profit) > 0 && <View key={name} style={{ flex: of(profit) / whole, backgroundColor: color }} />,
      )}
    </View>
  );
}

export function MoneyLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap="md" style={styles.legend}>
      {parts.map(({ name, color }) => (
        <Row key={name} gap="xs">
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="caption" color="muted">
            {t(`rent.report.parts.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  legend: { justifyContent: 'center', rowGap: 0 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
}));
