import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { size } from '@/styles/tokens';
import type { Amounts, RowResult } from './calculate';
import { doseMlRule } from './row';
import { exactText, quotientText, totalText } from './wording';

/** A row's total and what follows from it. `children` stand at the start of the total's line. */
export function SyrupResult({
  result: { amounts, conversion },
  children,
}: {
  result: RowResult;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { total, doseMg, perKg, bottles } = amounts ?? {};
  const notes = [exactText(t, total), bottles && pouredText(t, bottles)].filter(Boolean);
  return (
    <>
      {conversion && <Working conversion={conversion} doseMg={doseMg} />}
      <Column>
        <Row wrap style={styles.line}>
          {children}
          {doseMg && <Badge label={t('syrup.mgADose', { mg: quotientText(doseMg) })} />}
          {bottles && <Badge tone="info" label={t('syrup.bottles', { count: bottles.count })} />}
          <Text
            testID="row-total"
            variant="figure"
            color={total ? 'accent' : 'muted'}
            align="right"
            tabular
            style={styles.total}
          >
            {totalText(total)}
          </Text>
        </Row>
        {notes.map((note) => (
          <Text key={note} variant="detail" color="muted" align="right">
            {note}
          </Text>
        ))}
      </Column>
      {perKg && (
        <Notice
          tone="neutral"
          icon="body-outline"
          message={t('syrup.perKg', { dose: quotientText(perKg.dose), day: quotientText(perKg.day) })}
        />
      )}
    </>
  );
}

function pouredText(t: TFunction, { full, rest }: NonNullable<Amounts['bottles']>) {
  if (full === 0) return t('syrup.partOfBottle', { ml: formatNumber(rest) });
  const bottles = t('syrup.fullBottles', { count: full });
  return rest.eq(0) ? bottles : t('syrup.poured', { bottles, ml: formatNumber(rest) });
}

function Working({
  conversion,
  doseMg,
}: {
  conversion: NonNullable<RowResult['conversion']>;
  doseMg: Amounts['doseMg'];
}) {
  const { t } = useTranslation();
  const { mg, strengthMg, strengthMl, ml, inRange } = conversion;
  const sum = `${formatNumber(mg)} mg ÷ ${formatNumber(strengthMg)} mg × ${formatNumber(strengthMl)} mL`;
  const lines = [t('syrup.working', { sum, sign: ml.exact ? '=' : '≈', ml: formatNumber(ml.value) })];
  if (!inRange) lines.push(t('syrup.doseOutOfRange', { min: doseMlRule.min, max: doseMlRule.max }));
  else if (!ml.exact && doseMg) lines.push(t('syrup.rounded', { mg: quotientText(doseMg) }));
  return (
    <Notice
      tone={inRange ? 'info' : 'danger'}
      icon={inRange ? 'calculator-outline' : undefined}
      message={lines.join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, alignContent: 'center' },
  total: { flexGrow: 1 },
});
