import type { MapViewDependencies } from '@/api/maps/dependencies';

import type { FakeContext } from '../fake-context';

export function createPreviewMapViews(context: FakeContext): MapViewDependencies {
  return {};
}
