import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatWon } from '@/lib/format';
import { numberSchema } from '@/lib/numberSchema';
import { moneyRule, readNumber } from '@/lib/readNumber';
import { percentRule } from '../rules/figures';
import { marginFromFees, type Revenue } from '../rules/margin';
import type { ScenarioForm } from './useScenarioForm';

export function MarginSheet({ scenario, onClose }: { scenario: ScenarioForm; onClose: () => void }) {
  const { t } = useTranslation();
  const [rx, otc] = scenario
    .getValues(['rx_revenue', 'otc_revenue'])
    .map((text) => readNumber(text, moneyRule).value);
  const fillIn = (margin: number) => {
    scenario.setValue('margin_pct', formatNumber(margin), { shouldDirty: true, shouldValidate: true });
    onClose();
  };
  return (
    <Sheet title={t('rent.margin.title')} onClose={onClose}>
      <Text variant="detail" color="muted">
        {t('rent.margin.why')}
      </Text>
      {rx && otc && rx.plus(otc).gt(0) ? (
        <MarginForm revenue={{ rx_revenue: rx.toNumber(), otc_revenue: otc.toNumber() }} onMargin={fillIn} />
      ) : (
        <Notice message={t('rent.margin.needsRevenue')} />
      )}
    </Sheet>
  );
}

const formSchema = (t: TFunction, revenue: Revenue) =>
  z.object({
    fees: numberSchema(t, moneyRule).refine(
      (fees) => fees <= revenue.rx_revenue,
      t('rent.margin.feesTooHigh'),
    ),
    otcMargin: numberSchema(t, percentRule),
  });

function MarginForm({ revenue, onMargin }: { revenue: Revenue; onMargin: (margin: number) => void }) {
  const { t } = useTranslation();
  const schema = formSchema(t, revenue);
  const { control } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { fees: '', otcMargin: revenue.otc_revenue ? '' : '0' },
  });
  const input = schema.safeParse(useWatch({ control })).data;
  const margin = input ? marginFromFees(revenue, input.fees, input.otcMargin) : null;

  return (
    <>
      <FormField
        control={control}
        name="fees"
        rule={moneyRule}
        label={t('rent.margin.fees')}
        placeholder="0"
      />
      <FormField control={control} name="otcMargin" rule={percentRule} label={t('rent.margin.otcMargin')} />
      <Text variant="caption" color="muted">
        {t('rent.margin.how', {
          otc: formatWon(revenue.otc_revenue),
          revenue: formatWon(revenue.rx_revenue + revenue.otc_revenue),
        })}
      </Text>
      <Button
        label={
          margin === null ? t('rent.margin.useIt') : t('rent.margin.use', { margin: formatNumber(margin) })
        }
        disabled={margin === null}
        onPress={() => margin !== null && onMargin(margin)}
      />
    </>
  );
}
