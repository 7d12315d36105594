/**
 * - `available`: no error so far.
 * - `tilesFailed`: the style loaded, but a tile did not.
 * - `styleFailed`: the token was refused, or the request failed or timed out without a cached style.
 *   The SDK does not say which.
 * - `tokenMissing`: the SDK cannot start, so nothing is drawn.
 */
export type TileStatus = 'available' | 'tilesFailed' | 'styleFailed' | 'tokenMissing';

export type MapNotice = 'mapUnavailable' | 'offlineMap' | 'satelliteUnavailable' | 'noRegion';

interface MapSituation {
  status: TileStatus;
  isSatellite: boolean;
  hasPackInView: boolean;
}

/** Failed tiles need no notice where a pack replaces them, and a map without a token explains itself. */
export function chooseMapNotice({ status, isSatellite, hasPackInView }: MapSituation): MapNotice | null {
  if (status === 'available' || status === 'tokenMissing') {
    return null;
  }
  if (!hasPackInView) {
    return status === 'styleFailed' ? 'mapUnavailable' : 'noRegion';
  }
  if (isSatellite) {
    return 'satelliteUnavailable';
  }
  return status === 'styleFailed' ? 'offlineMap' : null;
}
