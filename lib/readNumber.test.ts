import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNumber, formatWon, speakWon } from './format';
import { moneyRule, readNumber, type NumberRule } from './readNumber';

const dose: NumberRule = { unit: 'mL', min: 0.1, max: 100, decimals: 4 };
const bottle: NumberRule = { ...dose, max: 5000 };
const times: NumberRule = { unit: 'times', min: 1, max: 6, decimals: 0 };

function read(text: string, rule: NumberRule) {
  const { value, problem } = readNumber(text, rule);
  return value?.toNumber() ?? problem?.cause;
}

test.each([
  '3000000',
  '3,000,000',
  '3 000 000',
  '3,000,000원',
  '₩3,000,000',
  '￦ 3,000,000',
  '\\3,000,000',
  '300만',
  '3백만 원',
  '３，０００，０００',
  '\u200b3\u00a0000\u00a0000\t',
  'KRW 3,000,000',
  '3,000,000.00',
])('money typed as %j is 3,000,000', (text) => expect(read(text, moneyRule)).toBe(3_000_000));

test.each([
  ['1.5억', 150_000_000],
  ['1억 5천만', 150_000_000],
  ['1억5,000만원', 150_000_000],
  ['천만', 10_000_000],
  ['2천5백만', 25_000_000],
  ['3만 5천', 35_000],
  ['1000억', 1e11],
  ['', 0],
  ['1500.5', 'decimals'],
  ['-1', 'negative'],
  ['1e6', 'notNumber'],
  ['3,00,0', 'separators'],
  ['3.000.000', 'separators'],
  ['300.000', 'separators'],
  ['1억 5천', 'ambiguous'],
  ['1억 5000', 'ambiguous'],
  ['5만 1억', 'notNumber'],
  ['원', 'notNumber'],
  ['100000000001', 'range'],
  ['9'.repeat(100_000), 'notNumber'],
])('money, case %#', (text, expected) => expect(read(text, moneyRule)).toBe(expected));

test.each([
  ['.5', 0.5],
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['2,5', 2.5],
  ['2.5 mL', 2.5],
  ['2.5㎖', 2.5],
  ['2.5cc', 2.5],
  ['2.', 2],
  ['0,125', 0.125],
  ['1,250', 'range'],
  ['0', 'range'],
  ['', 'empty'],
  ['.', 'notNumber'],
  ['1/2', 'notNumber'],
  ['2½', 'notNumber'],
  ['5²', 'notNumber'],
  ['2 5', 'separators'],
  ['2..5', 'separators'],
  ['2-3', 'notNumber'],
])('a dose typed as %j is %j', (text, expected) => expect(read(text, dose)).toBe(expected));

test('1,250 is a bottle of 1250 mL', () => expect(read('1,250', bottle)).toBe(1250));

test('mg in a field for mL is an error that names the unit', () => {
  expect(readNumber('250 mg', dose).problem).toEqual({ cause: 'unit', typed: 'mg' });
});

test('doses per day are whole', () => {
  expect(['3', '3회', '2.5', '7'].map((text) => read(text, times))).toEqual([3, 3, 'decimals', 'range']);
});

test('an amount reads back from each way that the app writes it', () => {
  const round = fc.tuple(fc.nat(1000), fc.nat(8)).map(([digits, zeros]) => digits * 10 ** zeros);
  fc.assert(
    fc.property(fc.oneof(round, fc.integer({ min: 0, max: 1e11 })), (won) => {
      for (const text of [String(won), formatNumber(won), formatWon(won), speakWon(won, 'ko')]) {
        expect(read(text, moneyRule)).toBe(won);
      }
    }),
  );
});

test('any text gives a problem or a number within the rule', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159., -만억천원mLe₩') });
  fc.assert(
    fc.property(text, fc.constantFrom(moneyRule, dose, times), (typed, rule) => {
      const { value, problem } = readNumber(typed, rule);
      expect(value ? value.gte(rule.min) && value.lte(rule.max) : problem.cause).toBeTruthy();
    }),
    { numRuns: 5000 },
  );
});
