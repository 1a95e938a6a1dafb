import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/lib/format';
import type { Figures } from '../rules/figures';
import { calculateProfit, revenueFalls, type CostName } from '../rules/profit';
import { breakEvenText, monthsText } from '../wording';
import { Line } from './Line';
import { MoneyBar, MoneyLegend } from './MoneyBar';

/** Costs, break-even and a bad month, each with how it is worked out. */
export function Breakdown({ figures }: { figures: Figures }) {
  const { t } = useTranslation();
  const profit = calculateProfit(figures);
  return (
    <>
      <Topic name="money">
        <MoneyBar profit={profit} />
        <MoneyLegend />
        <Line strong label={t('rent.report.gross')} value={formatWon(profit.gross)} />
        {(Object.entries(profit.costs) as [CostName, number][]).map(([name, cost]) => (
          <Line key={name} label={t(`rent.fields.${name}`)} value={formatWon(-cost)} />
        ))}
        <Divider />
        <Line strong label={t('rent.monthlyNet')} value={formatWon(profit.net)} loss={profit.net < 0} />
      </Topic>
      <Topic name="breakEven">
        <Line strong label={t('rent.report.breakEven')} value={breakEvenText(t, figures)} />
        <Line label={t('rent.report.revenue')} value={formatWon(figures.rx_revenue + figures.otc_revenue)} />
      </Topic>
      <Topic name="badMonth">
        {revenueFalls.map((percent) => {
          const { net } = calculateProfit(figures, percent);
          return (
            <Line
              key={percent}
              label={t('rent.report.netAtFall', { percent })}
              value={formatWon(net)}
              loss={net < 0}
            />
          );
        })}
      </Topic>
      <Topic name="payback">
        <Line strong label={t('rent.payback')} value={monthsText(t, profit.payback)} />
        <Line label={t('rent.report.cashPayback')} value={monthsText(t, profit.cashPayback)} />
      </Topic>
    </>
  );
}

function Topic({
  name,
  children,
}: {
  name: 'money' | 'breakEven' | 'badMonth' | 'payback';
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t(`rent.report.topics.${name}.title`)} />
      <Card>
        {children}
        <Text variant="caption" color="muted">
          {t(`rent.report.topics.${name}.how`)}
        </Text>
      </Card>
    </>
  );
}
