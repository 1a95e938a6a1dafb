import fc from 'fast-check';

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 20_000 });
  let drawn = 0;
  return () => (draws[drawn++ % draws.length] ?? 0) / 1e6;
}

/** A connection that loses a share of calls: half before they arrive, half after the server has acted. */
export function lossyFetch(random: () => number, lossRate: () => number): typeof fetch {
  return async (input, init) => {
    const [draw, rate] = [random(), lossRate()];
    // As a time-out: the SDK would repeat a read that failed in another way, with pauses of seconds.
    const lost = new DOMException('The connection dropped.', 'AbortError');
    if (draw < rate / 2) throw lost;
    const reply = await fetch(input, init);
    if (draw < rate) throw lost;
    return reply;
  };
}
