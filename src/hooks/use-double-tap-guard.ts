import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

export type RunUnlessDoubleTap = (action: () => void) => void;

/** For the remove buttons of one list: the second half of a double tap would hit the row that has moved up. */
export function useDoubleTapGuard(): RunUnlessDoubleTap {
  const lastTapMs = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastTapMs.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapMs.current = performance.now();
      action();
    }
  };
}
