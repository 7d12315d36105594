import type { FakeContext } from '../fake-context';
import type { OperationFakes } from './fakes';

export function createTestOperationFakes(context: FakeContext): OperationFakes {
  return {};
}
