import Big, { type BigSource } from 'big.js';

/** Thousands separators and every digit, or exactly `decimals` places, rounded half up. */
export function formatNumber(value: BigSource, decimals?: number) {
  const [whole = '', fraction] = new Big(value).toFixed(decimals, Big.roundHalfUp).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',').replace('-', '−');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export const formatWon = (won: BigSource) => formatNumber(won).replace(/^−?/, '$&₩');

const koreanScales = [
  [1e12, '조'],
  [1e8, '억'],
  [1e4, '만'],
  [1, ''],
] as const;
const englishScales = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
] as const;

/** An amount as people say it, never rounded: "1억 5,000만 원" or "150 million won". */
export function speakWon(won: number, language: string) {
  if (language === 'ko') {
    const groups = koreanScales.flatMap(([scale, word]) => {
      const group = Math.floor(won / scale) % 1e4;
      return group ? [formatNumber(group) + word] : [];
    });
    return `${groups.join(' ') || 0}${won > 0 && won % 1e4 === 0 ? ' ' : ''}원`;
  }
  const largest = englishScales.find(([scale]) => won >= scale);
  return largest ? `${formatNumber(new Big(won).div(largest[0]))} ${largest[1]} won` : `${won} won`;
}

/** Seconds as a clock shows them: 2:10 or 1:02:10. */
export function formatClock(seconds: number) {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (part: number) => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
