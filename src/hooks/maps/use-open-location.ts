import { router } from 'expo-router';

import { useServices } from '@/hooks/use-app';
import { type Command, useCommand } from '@/hooks/use-command';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';

export function openLocation(address: AddressRef): void {
  router.push({ pathname: '/location', params: { address: JSON.stringify(address) } });
}

/** Describes a map point and opens its Location Preview. */
export function useOpenMapPoint(): Command<Coordinates> {
  const { addresses } = useServices();
  return useCommand((point: Coordinates) => addresses.describePosition(point), {
    onSuccess: ({ address }) => openLocation(address),
  });
}
