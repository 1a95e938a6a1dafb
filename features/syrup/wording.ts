import type Big from 'big.js';
import type { TFunction } from 'i18next';
import { formatNumber } from '@/lib/format';
import type { Quotient } from './calculate';

export const totalText = (total: Big | undefined) => (total ? `${formatNumber(total, 1)} mL` : '— mL');

/** The exact total, where one decimal hides some of it. */
export const exactText = (t: TFunction, total: Big | undefined) =>
  total && !total.round(1).eq(total) ? t('syrup.exactly', { ml: formatNumber(total) }) : undefined;

export const quotientText = ({ value, exact }: Quotient) => (exact ? '' : '≈ ') + formatNumber(value);

export const rowTitle = (t: TFunction, name: string, index: number) =>
  name.trim() || t('syrup.numbered', { number: index + 1 });
