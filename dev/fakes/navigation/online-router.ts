import type { Router } from '@/api/navigation/dependencies';
import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';
import type { Route } from '@/models/navigation/routing/route';

import { type ConditionStore, simulateRequest } from '../conditions';

const METERS_PER_SECOND = 10;

/** Leads north or south, then turns once towards the destination. */
function buildFixedRoute(from: Coordinates, to: Coordinates): Route {
  const corner = { lat: to.lat, lng: from.lng };
  const cornerMeters = getDistanceMeters(from, corner);
  const distanceMeters = cornerMeters + getDistanceMeters(corner, to);
  const offsets = [0, cornerMeters, distanceMeters];
  const isRightTurn = to.lat > from.lat === to.lng > from.lng;
  const road = { roadName: 'Musterstraße', signpost: '', exitNumber: null };
  return {
    points: [from, corner, to].map(({ lat, lng }, index) => ({
      lat,
      lng,
      offsetMeters: offsets[index],
      offsetSeconds: offsets[index] / METERS_PER_SECOND,
    })),
    manoeuvres: [
      { ...road, type: isRightTurn ? 'right' : 'left', offsetMeters: cornerMeters },
      { ...road, type: 'arrive', offsetMeters: distanceMeters },
    ],
    distanceMeters,
    durationSeconds: distanceMeters / METERS_PER_SECOND,
  };
}

/** Answers, hangs or refuses as `conditions.network` says. */
export function createFakeOnlineRouter(conditions: ConditionStore): Router {
  return {
    async calculateRoute(from, to) {
      await simulateRequest(conditions);
      return buildFixedRoute(from, to);
    },
  };
}
