import { createAddressFakes } from '../fakes/addresses';
import { createMapFakes } from '../fakes/maps';
import { createNavigationFakes } from '../fakes/navigation';
import { createSettingsFakes } from '../fakes/settings';
import { createFakeContext, type FakeHost } from '../fakes/fake-context';
import type { Fakes } from '../fakes/fakes';
import { createTestDocumentFakes } from '../fakes/documents/test';
import { createTestOperationFakes } from '../fakes/operations/test';
import { createTestRegionFakes } from '../fakes/regions/test';

export function createTestFakes(host: FakeHost): Fakes {
  const context = createFakeContext(host);
  return {
    ...context,
    ...createAddressFakes(context),
    ...createMapFakes(context),
    ...createNavigationFakes(context),
    ...createSettingsFakes(context),
    ...createTestDocumentFakes(context),
    ...createTestOperationFakes(context),
    ...createTestRegionFakes(context),
  };
}
