import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatNumber } from './format';
import { readNumber, type NumberProblem, type NumberRule } from './readNumber';

/** The inline error for a number that could not be read. */
export function describeProblem(t: TFunction, problem: NumberProblem, rule: NumberRule) {
  switch (problem.cause) {
    case 'unit':
      return t('numbers.unit', { typed: problem.typed, unit: t(`numbers.units.${rule.unit}`) });
    case 'range':
      return t('numbers.range', { min: formatNumber(rule.min), max: formatNumber(rule.max) });
    case 'decimals':
      return rule.decimals === 0 ? t('numbers.whole') : t('numbers.decimals', { count: rule.decimals });
    default:
      return t(`numbers.${problem.cause}`);
  }
}

/** A form field's text, read as a number. */
export const numberSchema = (t: TFunction, rule: NumberRule) =>
  z.string().transform((text, context) => {
    const { value, problem } = readNumber(text, rule);
    if (value) return value.toNumber();
    context.addIssue(describeProblem(t, problem, rule));
    return z.NEVER;
  });
