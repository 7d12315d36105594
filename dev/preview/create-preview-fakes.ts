import { createAddressFakes } from '../fakes/addresses';
import { createPreviewDocumentFakes } from '../fakes/documents/preview';
import { createFakeContext, type FakeHost } from '../fakes/fake-context';
import type { Fakes } from '../fakes/fakes';
import { createMapFakes } from '../fakes/maps';
import { createNavigationFakes } from '../fakes/navigation';
import { createPreviewOperationFakes } from '../fakes/operations/preview';
import { createPreviewRegionFakes } from '../fakes/regions/preview';
import { createSettingsFakes } from '../fakes/settings';

export function createPreviewFakes(host: FakeHost): Fakes {
  const context = createFakeContext(host);
  return {
    ...context,
    ...createAddressFakes(context),
    ...createMapFakes(context),
    ...createNavigationFakes(context),
    ...createSettingsFakes(context),
    ...createPreviewDocumentFakes(context),
    ...createPreviewOperationFakes(context),
    ...createPreviewRegionFakes(context),
  };
}
