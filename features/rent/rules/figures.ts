import { moneyRule, type NumberRule } from '@/lib/readNumber';

export const percentRule: NumberRule = { unit: '%', min: 0, max: 100, decimals: 4 };

/** A scenario's twelve inputs, in the order of the form, each with what it takes. */
export const figureRules = {
  rx_revenue: moneyRule,
  otc_revenue: moneyRule,
  margin_pct: percentRule,
  rent: moneyRule,
  maintenance: moneyRule,
  labor: moneyRule,
  other: moneyRule,
  deposit: moneyRule,
  key_money: moneyRule,
  amort_months: { unit: 'months', min: 0, max: 240, decimals: 0 },
  loan_amount: moneyRule,
  loan_rate_pct: percentRule,
} satisfies Record<string, NumberRule>;

export type FigureName = keyof typeof figureRules;
export type Figures = Record<FigureName, number>;

export const figureNames = Object.keys(figureRules) as FigureName[];

export const perFigure = <Value>(valueOf: (name: FigureName) => Value) =>
  Object.fromEntries(figureNames.map((name) => [name, valueOf(name)])) as Record<FigureName, Value>;

export const noFigures: Figures = perFigure(() => 0);
