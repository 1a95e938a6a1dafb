import Big from 'big.js';
import { percentRule, type Figures } from './figures';

export type Revenue = Pick<Figures, 'rx_revenue' | 'otc_revenue'>;

/**
 * The gross margin of a pharmacy that earns only the dispensing fee on a prescription, or null when
 * there is no revenue.
 */
export function marginFromFees({ rx_revenue, otc_revenue }: Revenue, fees: number, otcMarginPct: number) {
  const revenue = rx_revenue + otc_revenue;
  if (revenue === 0) return null;
  const earned = new Big(otc_revenue).times(otcMarginPct).div(100).plus(fees);
  return earned.times(100).div(revenue).round(percentRule.decimals, Big.roundHalfUp).toNumber();
}
