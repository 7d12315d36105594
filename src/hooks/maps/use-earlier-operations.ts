import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { Operation } from '@/models/operations/operation';

/** Returns the closed operations at `address`, newest first. */
export function useEarlierOperations(address: AddressRef): UseQueryResult<Operation[]> {
  const { operations } = useServices();
  return useQuery({
    queryKey: ['earlier-operations', address],
    queryFn: async () =>
      (await operations.findOperationsAtAddress(address)).filter(({ status }) => status === 'closed'),
  });
}
