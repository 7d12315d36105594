import type { MapDependencies } from '@/api/maps/dependencies';

import type { FakeContext } from '../fake-context';

export type MapFakes = MapDependencies;

export function createMapFakes(context: FakeContext): MapFakes {
  return {};
}
