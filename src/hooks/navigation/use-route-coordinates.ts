import { useMemo } from 'react';

import type { Coordinates } from '@/models/maps/coordinates';
import { getRemainingCoordinates } from '@/models/navigation/routing/route';

import { useGuidance } from './use-guidance';

/** The line is shortened in steps, so that the map does not receive the whole route again with every fix. */
const STEP_METERS = 40;

/** Returns the part of the route that lies ahead; empty without guidance. */
export function useRouteCoordinates(): Coordinates[] {
  const route = useGuidance(({ guidance }) => guidance?.route);
  const stepCount = useGuidance(({ guidance }) => Math.floor((guidance?.progress.offsetMeters ?? 0) / STEP_METERS));
  return useMemo(() => (route ? getRemainingCoordinates(route, stepCount * STEP_METERS) : []), [route, stepCount]);
}
