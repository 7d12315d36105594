import type { LocationObject, LocationPermissionResponse } from 'expo-location';

import type { LocationAccess } from '@/api/operations/location-provider';
import type { LocationFix } from '@/models/operations/location-fix';

import { toPermissionStatus } from '../permission-status';

const KMH_PER_METER_PER_SECOND = 3.6;
/** Stands for a missing accuracy, so that the fix fails every accuracy check. */
const UNKNOWN_ACCURACY_METERS = 10_000;

/** iOS marks an unknown speed, heading or accuracy with a negative value. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const metersPerSecond = toKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyMeters: toKnownValue(coords.accuracy) ?? UNKNOWN_ACCURACY_METERS,
    speedKmh: metersPerSecond === null ? null : metersPerSecond * KMH_PER_METER_PER_SECOND,
    // Android reports heading 0 for a device that does not move.
    headingDegrees: metersPerSecond ? toKnownValue(coords.heading) : null,
  };
}

export function toLocationAccess(permission: LocationPermissionResponse, areServicesEnabled: boolean): LocationAccess {
  if (!permission.granted) {
    return toPermissionStatus(permission);
  }
  if (!areServicesEnabled) {
    return 'servicesDisabled';
  }
  return permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
    ? 'approximate'
    : 'granted';
}
