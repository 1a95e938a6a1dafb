import { useEffect, useState } from 'react';

/** Seconds left by the clock, so that time spent in the mail app counts too. */
export function useCountdown(seconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const left = Math.max(0, seconds - Math.floor(Math.max(0, now - startedAt) / 1000));
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [running]);

  return { left, restart: () => setStartedAt(Date.now()) };
}
