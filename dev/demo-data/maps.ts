import { BASIC_COLORS } from '@/lib/theme/user-colors';
import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_LANDMARKS, DEMO_START_POSITION } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';

const MARKERS = [
  { label: 'Zufahrt Hinterhof', color: BASIC_COLORS.amber, point: offsetCoordinates(DEMO_START_POSITION, -25, -62) },
  { label: 'Messstelle Brücke', color: BASIC_COLORS.sky, point: DEMO_LANDMARKS.heusswegBridge },
];

export async function loadMapDemoData({ services }: FakeApp): Promise<void> {
  for (const [index, { point, ...fields }] of MARKERS.entries()) {
    await services.maps.saveMarker({ id: `demo-marker-${index}`, ...fields, points: [point] });
  }
}
