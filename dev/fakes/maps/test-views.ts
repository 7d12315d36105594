import type { MapViewDependencies } from '@/api/maps/dependencies';

import type { FakeContext } from '../fake-context';

export function createTestMapViews(context: FakeContext): MapViewDependencies {
  return {};
}
