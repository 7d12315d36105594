import type { SharedDependencies } from '@/api/dependencies';
import type { OperationDependencies } from '@/api/operations/dependencies';

export function createOperationAdapters(shared: SharedDependencies): OperationDependencies {
  return {};
}
