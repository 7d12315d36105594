import type { FakeContext } from '../fake-context';
import type { RegionFakes } from './fakes';

export function createPreviewRegionFakes(context: FakeContext): RegionFakes {
  return {};
}
