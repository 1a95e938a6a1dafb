const fastestRate = 2;
const slackSeconds = 1;
/** This many reports of playing somewhere else mean that the seek is not coming. */
const strayLimit = 8;

/**
 * Judges the times that a player reports after a seek. They can still be from before it, and on a host
 * without range requests the seek is dropped without a word.
 */
export function watchSeek(target: number) {
  const sentAt = Date.now();
  const strays = new Set<number>();
  return (reported: number) => {
    const reach = slackSeconds + (fastestRate * Math.max(0, Date.now() - sentAt)) / 1000;
    if (reported >= target - slackSeconds && reported <= target + reach) return 'landed';
    return strays.add(reported).size < strayLimit ? 'waiting' : 'ignored';
  };
}
