import type { FakeContext } from '../fake-context';
import type { OperationFakes } from './fakes';
import { FIX_INTERVAL_MS } from './simulate-drive';
import { createTestOperationFakes } from './test';

/** Delivers a fix every second, like a phone. */
export function createPreviewOperationFakes(context: FakeContext): OperationFakes {
  const fakes = createTestOperationFakes(context);
  setInterval(fakes.locationProvider.emitNextFix, FIX_INTERVAL_MS);
  return fakes;
}
