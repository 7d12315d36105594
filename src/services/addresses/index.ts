import type { ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';

export type AddressServices = object;

export function createAddressServices(context: ServiceContext & { regions: RegionServices }): AddressServices {
  return {};
}
