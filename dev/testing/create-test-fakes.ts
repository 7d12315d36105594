import { createTestDocumentFakes } from '../fakes/documents/test';
import type { FakeHost } from '../fakes/fake-context';
import { assembleFakes, type Fakes } from '../fakes/fakes';
import { createTestOperationFakes } from '../fakes/operations/test';
import { createTestRegionFakes } from '../fakes/regions/test';

export function createTestFakes(host: FakeHost): Fakes {
  return assembleFakes(host, (context) => ({
    ...createTestDocumentFakes(context),
    ...createTestOperationFakes(context),
    ...createTestRegionFakes(context),
  }));
}
