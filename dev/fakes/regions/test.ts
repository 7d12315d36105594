import type { FakeContext } from '../fake-context';
import type { RegionFakes } from './fakes';

export function createTestRegionFakes(context: FakeContext): RegionFakes {
  return {};
}
