import { createPreviewDocumentFakes } from '../fakes/documents/preview';
import type { FakeHost } from '../fakes/fake-context';
import { assembleFakes, type Fakes } from '../fakes/fakes';
import { createPreviewOperationFakes } from '../fakes/operations/preview';
import { createPreviewRegionFakes } from '../fakes/regions/preview';

export function createPreviewFakes(host: FakeHost): Fakes {
  return assembleFakes(host, (context) => ({
    ...createPreviewDocumentFakes(context),
    ...createPreviewOperationFakes(context),
    ...createPreviewRegionFakes(context),
  }));
}
