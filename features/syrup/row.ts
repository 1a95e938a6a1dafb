import { readNumber, type NumberRule } from '@/lib/readNumber';

export const doseUnits = ['mL', 'mg'] as const;
type DoseUnit = (typeof doseUnits)[number];

/** A row's number fields, in the order of entry. */
export const fieldNames = ['dose', 'dosesPerDay', 'days', 'strengthMg', 'strengthMl', 'bottle'] as const;
export type FieldName = (typeof fieldNames)[number];

/** One syrup, as typed. */
export type SyrupRow = Record<FieldName | 'name', string> & { doseUnit: DoseUnit };

export const blankRow: SyrupRow = {
  name: '',
  doseUnit: 'mL',
  dose: '',
  dosesPerDay: '',
  days: '',
  strengthMg: '',
  strengthMl: '1',
  bottle: '',
};

export const doseMlRule: NumberRule = { unit: 'mL', min: 0.1, max: 100, decimals: 4 };
export const weightRule: NumberRule = { unit: 'kg', min: 0.3, max: 300, decimals: 3 };
const mgRule: NumberRule = { unit: 'mg', min: 0.0001, max: 100_000, decimals: 4 };

const rules: Record<FieldName, NumberRule> = {
  dose: doseMlRule,
  dosesPerDay: { unit: 'times', min: 1, max: 6, decimals: 0 },
  days: { unit: 'days', min: 1, max: 90, decimals: 0 },
  strengthMg: mgRule,
  strengthMl: { unit: 'mL', min: 0.1, max: 1000, decimals: 2 },
  bottle: { unit: 'mL', min: 1, max: 5000, decimals: 2 },
};

export const ruleOf = (row: SyrupRow, name: FieldName) =>
  name === 'dose' && row.doseUnit === 'mg' ? mgRule : rules[name];

/** A number typed for one unit must never stand under the other. */
export const withDoseUnit = <Row extends SyrupRow>(row: Row, doseUnit: DoseUnit): Row =>
  doseUnit === row.doseUnit ? row : { ...row, doseUnit, dose: '' };

export const isUntouched = (row: SyrupRow) =>
  !row.name.trim() && fieldNames.every((name) => [blankRow[name], ''].includes(row[name].trim()));

/** A row's doses per day and days, if both can be read, to offer to the row below. */
export function scheduleOf(row: SyrupRow) {
  const dosesPerDay = readNumber(row.dosesPerDay, rules.dosesPerDay).value?.toString();
  const days = readNumber(row.days, rules.days).value?.toString();
  return dosesPerDay && days ? { dosesPerDay, days } : undefined;
}
