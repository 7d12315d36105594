import type { Coordinates } from '@/models/maps/coordinates';

/** Returns the link that starts driving directions in the platform's maps app. It carries coordinates only. */
export function getSystemMapsUrl(platform: string, { lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
}
