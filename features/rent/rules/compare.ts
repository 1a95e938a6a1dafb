import { figureNames, type Figures } from './figures';
import { calculateProfit } from './profit';

export const comparedLetters = ['A', 'B', 'C'];

export const differingFigures = (all: Figures[]) =>
  figureNames.filter((name) => all.some((figures) => figures[name] !== all[0]?.[name]));

/**
 * What a copy changed, and what each change does to the net. Changes are applied one after another
 * in the form's order, so that their effects add up to the whole gap.
 */
export function changesFrom(source: Figures, copy: Figures) {
  const figures = { ...source };
  return differingFigures([source, copy]).map((name) => {
    const before = calculateProfit(figures).net;
    figures[name] = copy[name];
    return { name, was: source[name], effect: calculateProfit(figures).net - before };
  });
}

/** Which scenario has the highest net, which comes next, and the gap between them (0 in a tie). */
export function leader(all: Figures[]) {
  const ranked = all
    .map((figures, index) => ({ index, net: calculateProfit(figures).net }))
    .sort((a, b) => b.net - a.net);
  const [first, second] = ranked;
  if (!first || !second) throw new Error('A comparison needs two scenarios.');
  return { best: first.index, next: second.index, gap: first.net - second.net };
}
