import type { TFunction } from 'i18next';
import { formatNumber, formatWon } from '@/lib/format';
import { comparedLetters, differingFigures, leader } from './rules/compare';
import { figureNames, figureRules, type FigureName, type Figures } from './rules/figures';
import { breakEvenRevenue, calculateProfit } from './rules/profit';
import type { NamedFigures } from './rules/scenario';

export const monthsText = (t: TFunction, months: number | null) =>
  months === null ? t('rent.noPayback') : t('rent.months', { count: months, months: formatNumber(months) });

export function figureText(t: TFunction, name: FigureName, value: number) {
  const { unit } = figureRules[name];
  return unit === 'won' ? formatWon(value) : unit === '%' ? `${formatNumber(value)}%` : monthsText(t, value);
}

export function breakEvenText(t: TFunction, figures: Figures) {
  const revenue = breakEvenRevenue(figures);
  return revenue ? formatWon(revenue) : t('rent.report.noBreakEven');
}

/** A line of a comparison, with a cell for each scenario. */
export type TableLine = { label: string; cells: { text: string; best?: boolean }[] };

export const inputLines = (t: TFunction, all: Figures[], names: FigureName[]): TableLine[] =>
  names.map((name) => ({
    label: t(`rent.fields.${name}`),
    cells: all.map((figures) => ({ text: figureText(t, name, figures[name]) })),
  }));

export function outcomeLines(t: TFunction, all: Figures[]): TableLine[] {
  const won = (amount: number) => ({ text: formatWon(amount), merit: amount });
  const months = (count: number | null) => ({ text: monthsText(t, count), merit: -(count ?? Infinity) });
  const line = (label: string, measure: (figures: Figures) => { text: string; merit: number }) => {
    const cells = all.map(measure);
    const merits = cells.map(({ merit }) => merit);
    const isBest = (merit: number) => merit === Math.max(...merits) && merit > Math.min(...merits);
    return { label, cells: cells.map(({ text, merit }) => ({ text, best: isBest(merit) })) };
  };
  return [
    line(t('rent.monthlyNet'), (figures) => won(calculateProfit(figures).net)),
    line(t('rent.annualNet'), (figures) => won(calculateProfit(figures).annual)),
    line(t('rent.payback'), (figures) => months(calculateProfit(figures).payback)),
    line(t('rent.report.cashPayback'), (figures) => months(calculateProfit(figures).cashPayback)),
    line(t('rent.report.breakEven'), (figures) => ({
      text: breakEvenText(t, figures),
      merit: -(breakEvenRevenue(figures)?.toNumber() ?? Infinity),
    })),
    line(t('rent.report.netAtFall', { percent: 20 }), (figures) => won(calculateProfit(figures, 20).net)),
  ];
}

export function verdictText(t: TFunction, all: Figures[]) {
  const { best, next, gap } = leader(all);
  if (gap === 0) return t('rent.compare.tie', { best: comparedLetters[best], next: comparedLetters[next] });
  return t('rent.compare.verdict', {
    best: comparedLetters[best],
    next: comparedLetters[next],
    gap: formatWon(gap),
  });
}

const paragraphs = (...blocks: string[][]) =>
  blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');

const asText = ({ label, cells }: TableLine) =>
  `${label}: ${cells.map(({ text }, index) => (cells.length > 1 ? `${comparedLetters[index]} ${text}` : text)).join(' / ')}`;

export const scenarioText = (t: TFunction, scenario: NamedFigures) =>
  paragraphs(
    [scenario.name],
    outcomeLines(t, [scenario]).map(asText),
    inputLines(t, [scenario], figureNames).map(asText),
  );

export const comparisonText = (t: TFunction, all: NamedFigures[]) =>
  paragraphs(
    all.map(({ name }, index) => `${comparedLetters[index]}: ${name}`),
    [verdictText(t, all)],
    inputLines(t, all, differingFigures(all)).map(asText),
    outcomeLines(t, all).map(asText),
  );
