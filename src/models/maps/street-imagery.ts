import type { Coordinates } from '@/models/maps/coordinates';

/** Returns a link that passes the coordinates only. It opens in the Google Maps app, or else in the browser. */
export function getStreetImageryUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${lat.toFixed(6)},${lng.toFixed(6)}`;
}
