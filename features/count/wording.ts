import type { TFunction } from 'i18next';
import { formatNumber } from '@/lib/format';
import { DEFAULT_COUNT_MODE } from '@/supabase/functions/count-pills/contract';
import { amountsOf, type Amount } from './rules/totals';
import { trayTotals, type Tray } from './rules/tray';

export const amountsIn = (trays: Tray[]) =>
  amountsOf(trayTotals(...trays), trays[0]?.mode ?? DEFAULT_COUNT_MODE);

export const unitText = (t: TFunction, { count, unit }: Amount) => t(`count.units.${unit}`, { count });

export const amountText = (t: TFunction, amount: Amount) =>
  t('count.amount', { number: formatNumber(amount.count), unit: unitText(t, amount) });

/** "21 tablet units", or "21 tablet units + 2 capsules". */
export function traysText(t: TFunction, trays: Tray[]) {
  const { main, rest } = amountsIn(trays);
  return rest ? `${amountText(t, main)} + ${amountText(t, rest)}` : amountText(t, main);
}

export function targetText(t: TFunction, count: number, target: number) {
  const figures = { gap: formatNumber(Math.abs(target - count)), target: formatNumber(target) };
  return t(`count.target.${count < target ? 'under' : count > target ? 'over' : 'met'}`, figures);
}
