import { useEffect, useState, type ReactNode } from 'react';

/** Holds back work that shows nothing, such as syncing, until the screen has been drawn. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    // The first callback runs before the frame, the second after it.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setDrawn(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn && children;
}
