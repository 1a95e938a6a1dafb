import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bottlesFor, calculateRow, grandTotal } from './calculate';
import { blankRow, withDoseUnit, type SyrupRow } from './row';
import { quotientText, totalText } from './wording';

function row(prescription: string, more: Partial<SyrupRow> = {}): SyrupRow {
  const [dose = '', dosesPerDay = '', days = ''] = prescription.split(' × ');
  return { ...blankRow, dose, dosesPerDay, days, ...more };
}

function shown(syrup: SyrupRow, weight?: Big) {
  const { total, doseMl, doseMg, bottles, perKg } = calculateRow(syrup, weight).amounts ?? {};
  return {
    total: totalText(total),
    exact: total?.toFixed(),
    ml: doseMl?.toFixed(),
    mg: doseMg && quotientText(doseMg),
    bottles: bottles?.count,
    perKg: perKg && [quotientText(perKg.dose), quotientText(perKg.day)],
  };
}

const totalOf = (...rows: SyrupRow[]) => grandTotal(rows.map((syrup) => calculateRow(syrup)))?.toFixed();

test.each<[string, Partial<SyrupRow>, object]>([
  ['3 × 3 × 5', { bottle: '20' }, { total: '45.0 mL', bottles: 3 }],
  ['3.2 × 3 × 5', { bottle: '12' }, { total: '48.0 mL', bottles: 4 }],
  ['0.8 × 3 × 25', { bottle: '20' }, { total: '60.0 mL', bottles: 3 }],
  ['1.15 × 3 × 3', {}, { total: '10.4 mL', exact: '10.35' }],
  ['20.04 × 1 × 1', { bottle: '20' }, { total: '20.0 mL', bottles: 2 }],
  ['0.3 × 1 × 10', { strengthMg: '0.05' }, { mg: '0.015' }],
  ['6 × 3 × 7', { strengthMg: '250', strengthMl: '5' }, { total: '126.0 mL', mg: '300' }],
  ['5 × 2 × 7', { strengthMg: '0.5' }, { total: '70.0 mL', mg: '2.5' }],
  ['15 × 3 × 21', {}, { total: '945.0 mL' }],
  ['1 × 1 × 1', { strengthMg: '0.01', strengthMl: '3' }, { mg: '≈ 0.00333' }],
  [
    '300 × 3 × 7',
    { doseUnit: 'mg', strengthMg: '250', strengthMl: '5' },
    { ml: '6', total: '126.0 mL', mg: '300' },
  ],
  ['100 × 3 × 3', { doseUnit: 'mg', strengthMg: '32' }, { ml: '3.13', exact: '28.17', mg: '100.16' }],
])('%s with %j', (prescription, more, expected) =>
  expect(shown(row(prescription, more))).toMatchObject(expected),
);

test('a weight gives mg/kg for a dose and a day', () => {
  const syrup = row('6 × 3 × 7', { strengthMg: '250', strengthMl: '5' });
  expect(shown(syrup, new Big(20)).perKg).toEqual(['15', '45']);
  expect(shown(syrup, new Big(18)).perKg).toEqual(['≈ 16.67', '50']);
});

test.each<[string, Partial<SyrupRow>]>([
  ['0.09 × 3 × 5', {}],
  ['100.1 × 3 × 5', {}],
  ['3 × 7 × 5', {}],
  ['3 × 2.5 × 5', {}],
  ['3 × 3 × 91', {}],
  ['3 × 3', {}],
  ['', { name: 'Started' }],
  ['3 × 3 × 5', { bottle: '0' }],
  ['3 × 3 × 5', { strengthMg: '250', strengthMl: '' }],
  ['30 × 3 × 5', { doseUnit: 'mg' }],
  ['300 × 3 × 5', { doseUnit: 'mg', strengthMg: '1' }],
])('%j with %j holds up the grand total', (prescription, more) => {
  expect(totalOf(row('5 × 3 × 5'), row(prescription, more))).toBeUndefined();
});

test('the grand total sums exact totals and ignores an untouched row', () => {
  expect(totalOf(row('0.1 × 1 × 1'), row('0.2 × 1 × 1'), blankRow)).toBe('0.3');
  expect(totalOf(row('1.15 × 3 × 3'), row('1.15 × 3 × 3'))).toBe('20.7');
});

test('switching the unit clears the dose', () => {
  expect([withDoseUnit(row('5'), 'mg').dose, withDoseUnit(row('5'), 'mL').dose]).toEqual(['', '5']);
});

test('the bottles hold the total, and one fewer would not', () => {
  const hundredths = (min: number, max: number) =>
    fc.integer({ min, max }).map((steps) => new Big(steps).div(100));
  fc.assert(
    fc.property(hundredths(10, 5_400_000), hundredths(100, 500_000), fc.nat(9), (amount, size, multiple) => {
      const total = multiple > 6 ? size.times(multiple) : amount;
      const { count, full, rest } = bottlesFor(total, size);
      expect([size.times(count).gte(total), size.times(count - 1).lt(total)]).toEqual([true, true]);
      expect(size.times(full).plus(rest).toFixed()).toBe(total.toFixed());
    }),
  );
});
