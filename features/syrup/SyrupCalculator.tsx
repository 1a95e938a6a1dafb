import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { Body, Pinned } from '@/components/ui/Screen';
import { describeProblem } from '@/lib/numberSchema';
import { readNumber } from '@/lib/readNumber';
import { calculateRow, grandTotal, holdsUpTotal } from './calculate';
import { GrandTotal } from './GrandTotal';
import { weightRule } from './row';
import { SyrupCard } from './SyrupCard';
import type { Prescription } from './usePrescription';
import { rowTitle } from './wording';

export function SyrupCalculator({ prescription }: { prescription: Prescription }) {
  const { t } = useTranslation();
  const { rows, weight } = prescription;
  const [addedKey, setAddedKey] = useState<number>();
  const body = useRef<ScrollView>(null);
  const { value: weightKg, problem: weightProblem } = useMemo(() => readNumber(weight, weightRule), [weight]);
  const syrups = rows.map((row, index) => ({
    row,
    title: rowTitle(t, row.name, index),
    result: calculateRow(row, weightKg),
  }));

  function add() {
    setAddedKey(prescription.addRow());
    requestAnimationFrame(() => body.current?.scrollToEnd({ animated: false }));
  }

  return (
    <>
      <Body ref={body}>
        {syrups.map(({ row, title }, index) => (
          <SyrupCard
            key={row.key}
            row={row}
            title={title}
            weightKg={weightKg}
            above={rows[index - 1]}
            autoFocus={row.key === addedKey}
            onChange={prescription.editRow}
            onRemove={prescription.removeRow}
          />
        ))}
        {(weight !== '' || rows.some((row) => row.unfolded)) && (
          <Card>
            <NumberField
              rule={weightRule}
              label={t('syrup.weight')}
              hint={t('syrup.weightHint')}
              error={
                weightProblem && weightProblem.cause !== 'empty'
                  ? describeProblem(t, weightProblem, weightRule)
                  : undefined
              }
              value={weight}
              onChangeText={prescription.setWeight}
            />
          </Card>
        )}
      </Body>
      <Pinned bottom>
        <GrandTotal
          total={grandTotal(syrups.map(({ result }) => result))}
          waitingFor={syrups.find(({ result }) => holdsUpTotal(result))?.title}
          onAdd={add}
        />
      </Pinned>
    </>
  );
}
