import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/**
 * False for a moment after a step appears. Each step's main button is where the last one's was, so the second
 * half of a double tap would otherwise save a page that nobody has looked at.
 */
export function useIsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
