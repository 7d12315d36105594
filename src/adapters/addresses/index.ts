import type { SharedDependencies } from '@/api/dependencies';
import type { AddressDependencies } from '@/api/addresses/dependencies';

export function createAddressAdapters(shared: SharedDependencies): AddressDependencies {
  return {};
}
