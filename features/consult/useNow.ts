import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** The time, often enough for "10 min ago" and "Today" to stay true while the screen is in view. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      tick();
      const timer = setInterval(tick, 20_000);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
