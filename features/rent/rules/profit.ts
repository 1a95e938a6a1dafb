import Big from 'big.js';
import type { Figures } from './figures';

const wholeWon = (amount: Big) => amount.round(0, Big.roundHalfUp).toNumber();

/** Whole months until `outlay` is earned back, or null when it never is. */
const monthsToEarn = (outlay: number, monthly: number) =>
  monthly > 0 ? new Big(outlay).div(monthly).round(0, Big.roundUp).toNumber() : null;

export type Profit = ReturnType<typeof calculateProfit>;
export type CostName = keyof Profit['costs'];

/**
 * A month of a scenario, with its revenue lower by `fallPct`. Each line is rounded to a whole won
 * before it is subtracted, so that the lines add up.
 */
export function calculateProfit(figures: Figures, fallPct = 0) {
  const revenue = new Big(figures.rx_revenue + figures.otc_revenue).times(100 - fallPct).div(100);
  const gross = wholeWon(revenue.times(figures.margin_pct).div(100));
  const costs = {
    rent: figures.rent,
    maintenance: figures.maintenance,
    labor: figures.labor,
    other: figures.other,
    interest: wholeWon(new Big(figures.loan_amount).times(figures.loan_rate_pct).div(1200)),
    amortisation: figures.amort_months ? wholeWon(new Big(figures.key_money).div(figures.amort_months)) : 0,
  };
  const totalCost = Object.values(costs).reduce((sum, cost) => sum + cost);
  const net = gross - totalCost;
  const outlay = figures.deposit + figures.key_money;
  return {
    gross,
    costs,
    totalCost,
    net,
    annual: net * 12,
    payback: monthsToEarn(outlay, net),
    cashPayback: monthsToEarn(outlay, net + costs.amortisation),
  };
}

/** The monthly revenue that covers the costs, or null when none does. A tiny margin takes it past 2⁵³. */
export function breakEvenRevenue(figures: Figures) {
  const { totalCost } = calculateProfit(figures);
  if (totalCost === 0) return new Big(0);
  return figures.margin_pct
    ? new Big(totalCost).times(100).div(figures.margin_pct).round(0, Big.roundUp)
    : null;
}

export const revenueFalls = [10, 20, 30];
