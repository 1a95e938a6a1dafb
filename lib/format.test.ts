import { expect, test } from 'vitest';
import { formatClock, formatNumber, formatWon, speakWon } from './format';

test('numbers keep all their digits, or round half up', () => {
  expect([
    formatNumber('0.0150'),
    formatNumber('5.0'),
    formatNumber('1234.5678'),
    formatNumber('10.35', 1),
  ]).toEqual(['0.015', '5', '1,234.5678', '10.4']);
});

test('won is shown whole, with a true minus and no negative zero', () => {
  expect([2.4e12, -2e6, -0].map(formatWon)).toEqual(['₩2,400,000,000,000', '−₩2,000,000', '₩0']);
});

test.each([
  [150_000_000, '1억 5,000만 원', '150 million won'],
  [4_500_001, '450만 1원', '4.500001 million won'],
  [600_000, '60만 원', '600 thousand won'],
  [1e11, '1,000억 원', '100 billion won'],
  [0, '0원', '0 won'],
])('%i is said as %s', (won, korean, english) => {
  expect([speakWon(won, 'ko'), speakWon(won, 'en')]).toEqual([korean, english]);
});

test('seconds read as a clock', () => {
  expect([0, 130.9, 3730].map(formatClock)).toEqual(['0:00', '2:10', '1:02:10']);
});
