import type { FakeContext } from '../fake-context';
import type { OperationFakes } from './fakes';

export function createPreviewOperationFakes(context: FakeContext): OperationFakes {
  return {};
}
