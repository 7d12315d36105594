import { useEffect, useRef, useState } from 'react';

import type { Viewport } from '@/models/maps/camera';

const THROTTLE_MS = 200;

/** Holds the viewport of a map and re-renders at most five times a second while it moves. */
export function useMapViewport(initialViewport: Viewport): [Viewport, (viewport: Viewport) => void] {
  const [viewport, setViewport] = useState(initialViewport);
  const latestViewport = useRef(initialViewport);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function reportViewport(reportedViewport: Viewport): void {
    latestViewport.current = reportedViewport;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      setViewport(latestViewport.current);
    }, THROTTLE_MS);
  }

  return [viewport, reportViewport];
}
