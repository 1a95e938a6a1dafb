import Big from 'big.js';
import { readNumber, type NumberProblem } from '@/lib/readNumber';
import { doseMlRule, fieldNames, isUntouched, ruleOf, type FieldName, type SyrupRow } from './row';

/** A quotient, and whether it is shown with all its digits. */
export type Quotient = { value: Big; exact: boolean };

/** Exact within `places` decimals; otherwise 2 decimals, or 3 significant digits if that is more. */
function divide(dividend: Big, divisor: Big, places: number): Quotient {
  const quotient = dividend.div(divisor);
  const short = quotient.round(places);
  const value = short.times(divisor).eq(dividend)
    ? short
    : quotient.lt(1)
      ? quotient.prec(3)
      : quotient.round(2);
  return { value, exact: value.times(divisor).eq(dividend) };
}

/** Bottles to hand out, and the same amount as it is poured: full bottles and a rest. */
export function bottlesFor(total: Big, size: Big) {
  const rest = total.mod(size);
  const full = total.minus(rest).div(size).toNumber();
  return { count: rest.gt(0) ? full + 1 : full, full, rest };
}

export type Amounts = {
  doseMl: Big;
  total: Big;
  doseMg?: Quotient;
  perKg?: { dose: Quotient; day: Quotient };
  bottles?: ReturnType<typeof bottlesFor>;
};

/** A dose in mg turned into mL. */
type Conversion = { mg: Big; strengthMg: Big; strengthMl: Big; ml: Quotient; inRange: boolean };

export type RowResult = {
  status: 'untouched' | 'unfinished' | 'invalid' | 'complete';
  problems: Partial<Record<FieldName, NumberProblem>>;
  conversion?: Conversion;
  /** Only for a complete row. */
  amounts?: Amounts;
};

function convert(mg: Big, strengthMg: Big, strengthMl: Big): Conversion {
  const value = mg.times(strengthMl).div(strengthMg).round(2, Big.roundHalfUp);
  const exact = value.times(strengthMg).eq(mg.times(strengthMl));
  return {
    mg,
    strengthMg,
    strengthMl,
    ml: { value, exact },
    inRange: value.gte(doseMlRule.min) && value.lte(doseMlRule.max),
  };
}

function readRow(row: SyrupRow) {
  const values: Partial<Record<FieldName, Big>> = {};
  const problems: RowResult['problems'] = {};
  for (const name of fieldNames) {
    const { value, problem } = readNumber(row[name], ruleOf(row, name));
    values[name] = value;
    // A strength without its volume must not pass for mg per mL.
    const needed = name === 'strengthMl' && values.strengthMg;
    if (problem && (problem.cause !== 'empty' || needed)) problems[name] = problem;
  }
  return { values, problems };
}

export function calculateRow(row: SyrupRow, weightKg?: Big): RowResult {
  if (isUntouched(row)) return { status: 'untouched', problems: {} };
  const { values, problems } = readRow(row);
  if (Object.keys(problems).length > 0) return { status: 'invalid', problems };

  const { dose, dosesPerDay, days, strengthMg, strengthMl, bottle } = values;
  const conversion =
    row.doseUnit === 'mg'
      ? dose && strengthMg && strengthMl && convert(dose, strengthMg, strengthMl)
      : undefined;
  if (conversion && !conversion.inRange) return { status: 'invalid', problems, conversion };

  const doseMl = row.doseUnit === 'mg' ? conversion?.ml.value : dose;
  if (!doseMl || !dosesPerDay || !days) return { status: 'unfinished', problems, conversion };

  const total = doseMl.times(dosesPerDay).times(days);
  const amounts: Amounts = { doseMl, total, bottles: bottle && bottlesFor(total, bottle) };
  if (strengthMg && strengthMl) {
    // Dividing last keeps every figure free of earlier rounding.
    const mgTimesMl = doseMl.times(strengthMg);
    amounts.doseMg = divide(mgTimesMl, strengthMl, 12);
    amounts.perKg = weightKg && {
      dose: divide(mgTimesMl, strengthMl.times(weightKg), 3),
      day: divide(mgTimesMl.times(dosesPerDay), strengthMl.times(weightKg), 3),
    };
  }
  return { status: 'complete', problems, conversion, amounts };
}

export const holdsUpTotal = ({ status }: RowResult) => status === 'invalid' || status === 'unfinished';

/** The exact sum. There is none while a started row has no total, since a partial sum looks complete. */
export function grandTotal(results: RowResult[]) {
  const totals = results.flatMap(({ amounts }) => amounts?.total ?? []);
  return totals.length === 0 || results.some(holdsUpTotal)
    ? undefined
    : totals.reduce((sum, total) => sum.plus(total));
}
