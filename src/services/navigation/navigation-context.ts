import type { AddressServices } from '@/services/addresses';
import type { OperationServices } from '@/services/operations';
import type { RegionServices } from '@/services/regions';
import type { ServiceContext } from '@/services/service-context';

export type NavigationContext = ServiceContext & {
  regions: RegionServices;
  addresses: AddressServices;
  operations: OperationServices;
};
