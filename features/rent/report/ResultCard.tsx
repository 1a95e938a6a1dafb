import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatWon } from '@/lib/format';
import type { TextVariant } from '@/styles/text';
import { themedStyles } from '@/styles/theme';
import { light, space } from '@/styles/tokens';
import type { Figures } from '../rules/figures';
import { calculateProfit } from '../rules/profit';
import { monthsText } from '../wording';

type Props = {
  /** None while an input cannot be read. */
  figures: Figures | undefined;
  compact?: boolean;
  onDetails?: () => void;
};

export function ResultCard({ figures, compact, onDetails }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const profit = figures && calculateProfit(figures);
  return (
    <Card
      variant="brand"
      testID="result"
      style={[compact && styles.compact, profit && profit.net < 0 && styles.loss]}
    >
      <Row>
        <Outcome
          testID="monthly-net"
          label={t(profit ? 'rent.monthlyNet' : 'rent.editor.noResult')}
          variant={compact ? 'figure' : 'result'}
          text={profit && formatWon(profit.net)}
        />
        {onDetails && compact && (
          <IconButton
            variant="onBrand"
            icon="stats-chart"
            label={t('rent.report.open')}
            disabled={!profit}
            onPress={onDetails}
          />
        )}
      </Row>
      <Row top>
        <Outcome
          testID="annual-net"
          label={t('rent.annualNet')}
          variant={compact ? 'label' : 'heading'}
          text={profit && formatWon(profit.annual)}
          wide
        />
        <Outcome
          testID="payback"
          label={t('rent.payback')}
          variant={compact ? 'label' : 'heading'}
          text={profit && monthsText(t, profit.payback)}
        />
      </Row>
      {onDetails && !compact && (
        <Touchable onPress={onDetails} disabled={!profit} style={styles.details}>
          <Row spread>
            <Text variant="label" color="onBrand">
              {t('rent.report.open')}
            </Text>
            <Icon name="chevron-forward" size={18} color="onBrand" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

type OutcomeProps = {
  label: string;
  text: string | undefined;
  variant: TextVariant;
  testID: string;
  wide?: boolean;
};

function Outcome({ label, text = '—', wide, ...figure }: OutcomeProps) {
  const styles = useStyles();
  return (
    <Column fill accessible style={wide && styles.wide}>
      <Text variant="caption" color="onBrand" maxScale={1.3}>
        {label}
      </Text>
      <Figure color="onBrand" {...figure}>
        {text}
      </Figure>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  compact: { paddingVertical: space.sm, paddingRight: space.sm, gap: 0 },
  loss: { backgroundColor: light.danger },
  wide: { flex: 1.4 },
  details: { borderTopWidth: 1, borderColor: colors.onBrandLine, marginBottom: -space.md },
}));
