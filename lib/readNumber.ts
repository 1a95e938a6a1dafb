import Big from 'big.js';

type Unit = 'won' | '%' | 'mL' | 'mg' | 'kg' | 'times' | 'days' | 'months' | 'pills';

/** What a numeric field takes. */
export type NumberRule = {
  unit: Unit;
  min: number;
  max: number;
  /** The most decimal places; 0 for a whole number. */
  decimals: number;
};

export type NumberProblem =
  | { cause: 'empty' | 'notNumber' | 'negative' | 'separators' | 'ambiguous' | 'decimals' | 'range' }
  | { cause: 'unit'; typed: string };

export type Reading = { value: Big; problem?: undefined } | { value?: undefined; problem: NumberProblem };

const spellings: Record<Unit, string[]> = {
  won: ['원', 'won', 'krw'],
  '%': ['%', '퍼센트', '프로'],
  mL: ['ml', 'cc', '밀리리터', '시시'],
  mg: ['mg', '밀리그램'],
  kg: ['kg', '킬로그램', '킬로'],
  times: ['회', '번', 'times', 'time', 'doses', 'dose', 'x', '×'],
  days: ['일분', '일간', '일치', '일', 'days', 'day', 'd'],
  months: ['개월', '달', 'months', 'month', 'mo'],
  pills: ['정', '알', '개', '캡슐', 'pills', 'tablets', 'tabs', 't'],
};
/** Units that no field takes, known so that the error can name them. */
const otherUnits = [
  'g',
  'mcg',
  'μg',
  'ug',
  'l',
  'lb',
  'lbs',
  'tsp',
  '주',
  '년',
  'week',
  'weeks',
  'year',
  'years',
  '달러',
  'usd',
];
const knownUnits = new Set([...Object.values(spellings).flat(), ...otherUnits]);

const smallScales: Record<string, number> = { 십: 10, 백: 100, 천: 1000 };
const largeScales: Record<string, number> = { 만: 1e4, 억: 1e8, 조: 1e12 };

const refuse = (cause: Exclude<NumberProblem['cause'], 'unit'>): Reading => ({ problem: { cause } });

/** Digits with optional thousands separators and a decimal point or comma. */
function readDigits(text: string, decimalComma: boolean): Reading {
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) return refuse('notNumber');
  if (/^\d*\.?\d*$/.test(text)) return { value: new Big(text) };
  if (/^[1-9]\d{0,2}((, ?| )\d{3})+(\.\d*)?$/.test(text))
    return { value: new Big(text.replace(/[, ]/g, '')) };
  if (decimalComma && /^\d*,\d*$/.test(text)) return { value: new Big(text.replace(',', '.')) };
  return refuse('separators');
}

/** An amount with Korean scale words, such as 300만, 1.5억 or 1억 5천만. */
function readScaled(text: string, saysWon: boolean): Reading {
  let total = new Big(0);
  let group: Big | undefined;
  let small = Infinity;
  let large = Infinity;

  for (const [part, digits = '', word = ''] of text.matchAll(/([^십백천만억조]*)([십백천만억조]?)/g)) {
    if (!part) continue;
    const reading = digits.trim() ? readDigits(digits.trim(), false) : undefined;
    if (reading?.problem) return reading;

    const smallScale = smallScales[word];
    if (reading || smallScale) {
      const amount = (reading?.value ?? new Big(1)).times(smallScale ?? 1);
      if (amount.toNumber() >= small) return refuse('notNumber');
      group = amount.plus(group ?? 0);
      small = smallScale ?? 1;
    }

    const largeScale = largeScales[word];
    if (largeScale) {
      const amount = (group ?? new Big(1)).times(largeScale);
      if (amount.toNumber() >= large) return refuse('notNumber');
      total = total.plus(amount);
      [group, small, large] = [undefined, Infinity, largeScale];
    }
  }

  if (group && group.toNumber() >= large) return refuse('notNumber');
  // People say "1억 5천" for 1억 5천만, while to the letter it is 100,005,000.
  const spelledOut = saysWon && small === 1;
  if (group && large >= 1e8 && large < Infinity && !spelledOut) return refuse('ambiguous');
  return { value: total.plus(group ?? 0) };
}

function readQuantity(typed: string, rule: NumberRule): Reading {
  // NFKC turns full-width digits and signs such as ㎖ into plain ones.
  let text = typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!text) return refuse('empty');
  // It would also turn 5² into 52.
  if (text.length > 40 || /[¹²³⁰-₉①-⒛]/.test(typed)) return refuse('notNumber');
  // Korean Windows types the won sign as a backslash.
  if (rule.unit === 'won') text = text.replace(/^([₩\\]|krw) ?/i, '');
  if (/^[-−–].*\d/.test(text)) return refuse('negative');

  const suffix = /[^\d., 십백천만억조]+$/.exec(text)?.[0];
  if (suffix) {
    if (!knownUnits.has(suffix.toLowerCase())) return refuse('notNumber');
    if (!spellings[rule.unit].includes(suffix.toLowerCase()))
      return { problem: { cause: 'unit', typed: suffix } };
    text = text.slice(0, -suffix.length).trim();
  }

  return rule.unit === 'won' && /[십백천만억조]/.test(text)
    ? readScaled(text, Boolean(suffix))
    : readDigits(text, rule.decimals > 0);
}

/** Reads a number as people type or paste it. What it cannot be sure of is a problem, never a guess. */
export function readNumber(typed: string, rule: NumberRule): Reading {
  const reading = readQuantity(typed, rule);
  if (reading.problem) {
    return reading.problem.cause === 'empty' && rule.unit === 'won' ? { value: new Big(0) } : reading;
  }
  const { value } = reading;
  if (!value.round(rule.decimals).eq(value)) return refuse('decimals');
  // "300.000" won is a slip of the separator, not 300.
  if (rule.unit === 'won' && /\.000(?!\d)/.test(typed.normalize('NFKC'))) return refuse('separators');
  if (value.lt(rule.min) || value.gt(rule.max)) return refuse('range');
  return reading;
}

export const moneyRule: NumberRule = { unit: 'won', min: 0, max: 1e11, decimals: 0 };
