import type { AddressDependencies } from '@/api/addresses/dependencies';

import type { FakeContext } from '../fake-context';

export type AddressFakes = AddressDependencies;

export function createAddressFakes(context: FakeContext): AddressFakes {
  return {};
}
