import type { RegionServices } from '@/services/regions';
import type { ServiceContext } from '@/services/service-context';

export type AddressServices = object;

export function createAddressServices(context: ServiceContext & { regions: RegionServices }): AddressServices {
  return {};
}
