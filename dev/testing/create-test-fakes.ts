import { createAddressFakes } from '../fakes/addresses';
import { createTestDocumentFakes } from '../fakes/documents/test';
import { createFakeContext, type FakeHost } from '../fakes/fake-context';
import type { Fakes } from '../fakes/fakes';
import { createMapFakes } from '../fakes/maps';
import { createNavigationFakes } from '../fakes/navigation';
import { createTestOperationFakes } from '../fakes/operations/test';
import { createTestRegionFakes } from '../fakes/regions/test';
import { createSettingsFakes } from '../fakes/settings';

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
