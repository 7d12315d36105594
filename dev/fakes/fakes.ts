import { type AddressFakes, createAddressFakes } from './addresses';
import type { DocumentFakes } from './documents/fakes';
import { createFakeContext, type FakeContext, type FakeHost } from './fake-context';
import { createMapFakes, type MapFakes } from './maps';
import { createNavigationFakes, type NavigationFakes } from './navigation';
import type { OperationFakes } from './operations/fakes';
import type { RegionFakes } from './regions/fakes';
import { createSettingsFakes, type SettingsFakes } from './settings';

/** The fakes that differ between the browser and Node. */
type HostFakes = DocumentFakes & OperationFakes & RegionFakes;

export type Fakes = FakeContext & AddressFakes & MapFakes & NavigationFakes & SettingsFakes & HostFakes;

export function assembleFakes(host: FakeHost, createHostFakes: (context: FakeContext) => HostFakes): Fakes {
  const context = createFakeContext(host);
  return {
    ...context,
    ...createAddressFakes(context),
    ...createMapFakes(context),
    ...createNavigationFakes(context),
    ...createSettingsFakes(context),
    ...createHostFakes(context),
  };
}
