import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/hooks/useTextScale';
import { describeProblem } from '@/lib/numberSchema';
import type { RowResult } from './calculate';
import {
  blankRow,
  doseUnits,
  fieldNames,
  ruleOf,
  scheduleOf,
  withDoseUnit,
  type FieldName,
  type SyrupRow,
} from './row';
import type { EditedRow } from './usePrescription';

export type SyrupFieldsProps = {
  row: EditedRow;
  result: RowResult;
  above: SyrupRow | undefined;
  autoFocus: boolean;
  onChange: (row: EditedRow) => void;
};

/** "0" and "0." are on the way to 0.5, and no error yet. */
const isUnderway = (text: string) => /^0?([.,]0*)?$/.test(text);

export function SyrupFields({ row, result, above, autoFocus, onChange }: SyrupFieldsProps) {
  const { t } = useTranslation();
  const inputs = useRef<Partial<Record<FieldName, TextInput | null>>>({});
  const [focused, setFocused] = useState<FieldName>();
  const [volumeTyped, setVolumeTyped] = useState(row.strengthMl !== blankRow.strengthMl);
  const room = useWindowDimensions().width / useTextScale();
  const offer = above && !row.dosesPerDay && !row.days ? scheduleOf(above) : undefined;

  const labelOf = (name: FieldName) => t(`syrup.fields.${name}`, { unit: row.doseUnit });
  const errorOf = (name: FieldName) => {
    const [problem, rule] = [result.problems[name], ruleOf(row, name)];
    const excused = focused === name && rule.min < 1 && isUnderway(row[name]);
    return problem && !excused ? describeProblem(t, problem, rule) : undefined;
  };

  const field = (name: FieldName) => {
    const next = name === 'days' && !row.unfolded ? undefined : fieldNames[fieldNames.indexOf(name) + 1];
    const wholeRow = room < (name === 'dose' || name === 'bottle' ? 350 : 250);
    // The 1 mL that is filled in steps aside, so that typing 5 gives 5 and not 15.
    const yields = name === 'strengthMl' && focused === name && !volumeTyped;
    return (
      <View key={name} style={[styles.cell, wholeRow && styles.wholeRow]}>
        <NumberField
          ref={(input) => void (inputs.current[name] = input)}
          rule={ruleOf(row, name)}
          label={labelOf(name)}
          value={yields ? '' : row[name]}
          placeholder={yields ? row[name] : undefined}
          invalid={Boolean(errorOf(name))}
          onChangeText={(text) => {
            if (yields) setVolumeTyped(true);
            onChange({ ...row, [name]: text });
          }}
          onFocus={() => setFocused(name)}
          onBlur={() => setFocused((current) => (current === name ? undefined : current))}
          autoFocus={autoFocus && name === 'dose'}
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior={next && 'submit'}
          onSubmitEditing={() => next && inputs.current[next]?.focus()}
        />
      </View>
    );
  };

  // The fields are too narrow for a sentence, so errors stand under the whole line.
  const line = (names: FieldName[]) => (
    <>
      <Row wrap style={styles.line}>
        {names.map(field)}
      </Row>
      {names.filter(errorOf).map((name) => (
        <Text key={name} role="alert" variant="caption" color="danger">
          {labelOf(name)}: {errorOf(name)}
        </Text>
      ))}
    </>
  );

  return (
    <>
      {line(['dose', 'dosesPerDay', 'days'])}
      {offer && (
        <Button
          variant="outline"
          small
          icon="arrow-down"
          label={t('syrup.sameAsAbove', { times: offer.dosesPerDay, count: Number(offer.days) })}
          onPress={() => onChange({ ...row, ...offer })}
        />
      )}
      {row.unfolded && (
        <>
          {line(['strengthMg', 'strengthMl', 'bottle'])}
          <Segmented
            label={t('syrup.doseUnit')}
            options={doseUnits.map((unit) => ({ value: unit, label: t('syrup.doseIn', { unit }) }))}
            value={row.doseUnit}
            onChange={(unit) => {
              onChange(withDoseUnit(row, unit));
              inputs.current.dose?.focus();
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  cell: { flexGrow: 1, flexBasis: '25%', minWidth: 0 },
  wholeRow: { flexBasis: '100%' },
});
