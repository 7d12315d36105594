import { formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@/models/maps/coordinates';

/** Returns the compass direction from `origin` to `point`, such as "nordöstlich". */
export function formatDirection(origin: Coordinates, point: Coordinates): string {
  const directions = t('maps.directions', { returnObjects: true });
  return directions[Math.round(getBearingDegrees(origin, point) / 45) % directions.length];
}

/** Returns "120 m nordöstlich". */
export function formatOffset(origin: Coordinates, point: Coordinates): string {
  return `${formatDistance(getDistanceMeters(origin, point))} ${formatDirection(origin, point)}`;
}
