import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesFrom, leader } from './compare';
import { figureRules, noFigures, perFigure, type Figures } from './figures';
import { marginFromFees } from './margin';
import { breakEvenRevenue, calculateProfit, revenueFalls } from './profit';

const plain = { ...noFigures, rx_revenue: 50e6, otc_revenue: 10e6, margin_pct: 25, rent: 3e6, labor: 4e6 };
const financed = {
  ...plain,
  deposit: 50e6,
  key_money: 100e6,
  amort_months: 36,
  loan_amount: 100e6,
  loan_rate_pct: 4.75,
};

const anyFigures = fc.record(
  perFigure((name) => {
    const { max, decimals } = figureRules[name];
    return fc.integer({ min: 0, max: max * 10 ** decimals }).map((steps) => steps / 10 ** decimals);
  }),
);

test.each<[string, Figures, object]>([
  ['nothing invested', plain, { net: 8_000_000, annual: 96_000_000, payback: 0 }],
  ['a margin of 33.3', { ...plain, margin_pct: 33.3 }, { net: 12_980_000 }],
  [
    'a payback that divides evenly',
    { ...plain, margin_pct: 16.4, deposit: 28.4e6 },
    { net: 2_840_000, payback: 10 },
  ],
  [
    'a net of exactly 0',
    { ...plain, margin_pct: 16.1, rent: 5.66e6, deposit: 50e6 },
    { net: 0, payback: null },
  ],
  [
    'a loan and key money',
    financed,
    {
      costs: { interest: 395_833, amortisation: 2_777_778 },
      net: 4_826_389,
      annual: 57_916_668,
      payback: 32,
      cashPayback: 20,
    },
  ],
  [
    'the largest revenue',
    { ...noFigures, rx_revenue: 1e11, otc_revenue: 1e11, margin_pct: 100 },
    { annual: 2_400_000_000_000 },
  ],
  [
    'a shop',
    {
      ...noFigures,
      otc_revenue: 36e6,
      margin_pct: 60,
      rent: 2.5e6,
      maintenance: 1.35e6,
      labor: 9e6,
      other: 650e3,
    },
    { net: 8_100_000 },
  ],
  [
    'a loan alone',
    { ...noFigures, loan_amount: 200e6, loan_rate_pct: 6 },
    { costs: { interest: 1_000_000 }, payback: null },
  ],
  ['key money over 0 months', { ...plain, key_money: 80e6 }, { costs: { amortisation: 0 }, payback: 10 }],
])('profit with %s', (_, figures, expected) => expect(calculateProfit(figures)).toMatchObject(expected));

test('break-even revenue', () => {
  const all = [
    financed,
    { ...plain, margin_pct: 0 },
    noFigures,
    { ...noFigures, rent: 1e11, labor: 1, margin_pct: 0.0003 },
  ];
  expect(all.map((figures) => breakEvenRevenue(figures)?.toFixed())).toEqual([
    '40694444',
    undefined,
    '0',
    '33333333333666667',
  ]);
});

test('the net when revenue falls', () => {
  expect(revenueFalls.map((fall) => calculateProfit(financed, fall).net)).toEqual([
    3_326_389, 1_826_389, 326_389,
  ]);
});

test('the margin from dispensing fees', () => {
  expect(marginFromFees({ rx_revenue: 80e6, otc_revenue: 20e6 }, 16e6, 35)).toBe(23);
  expect(marginFromFees({ rx_revenue: 30e6, otc_revenue: 0 }, 20e6, 0)).toBe(66.6667);
  expect(marginFromFees(noFigures, 0, 35)).toBeNull();
});

test('the leader and its gap to the next', () => {
  expect(leader([financed, plain, { ...plain, rent: 5e6 }])).toEqual({ best: 1, next: 2, gap: 2e6 });
});

test('the net agrees with the formulas in integer arithmetic, and its lines add up', () => {
  const halfUp = (top: bigint, bottom: bigint) => Number((2n * top + bottom) / (2n * bottom));
  const millionths = (percent: number) => BigInt(Math.round(percent * 1e4));
  fc.assert(
    fc.property(anyFigures, (f) => {
      const expected =
        halfUp(BigInt(f.rx_revenue + f.otc_revenue) * millionths(f.margin_pct), 1_000_000n) -
        halfUp(BigInt(f.loan_amount) * millionths(f.loan_rate_pct), 12_000_000n) -
        (f.amort_months && halfUp(BigInt(f.key_money), BigInt(f.amort_months))) -
        (f.rent + f.maintenance + f.labor + f.other);
      const { gross, costs, net } = calculateProfit(f);
      expect(net).toBe(expected);
      expect(Object.values(costs).reduce((left, cost) => left - cost, gross)).toBe(net);
    }),
  );
});

test('revenue at break-even never gives a loss', () => {
  fc.assert(
    fc.property(anyFigures, (figures) => {
      const revenue = breakEvenRevenue(figures)?.toNumber() ?? NaN;
      fc.pre(Number.isSafeInteger(revenue));
      expect(calculateProfit({ ...figures, rx_revenue: revenue, otc_revenue: 0 }).net).toBeOneOf([0, 1]);
    }),
  );
});

test('the effects of a copy’s changes add up to the gap in net', () => {
  fc.assert(
    fc.property(anyFigures, anyFigures, (source, copy) => {
      const net = changesFrom(source, copy).reduce(
        (sum, { effect }) => sum + effect,
        calculateProfit(source).net,
      );
      expect(net).toBe(calculateProfit(copy).net);
    }),
  );
});
