import type { ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';

export type TemplateServices = object;

export function createTemplateServices(
  context: ServiceContext & { regions: RegionServices; addresses: AddressServices },
): TemplateServices {
  return {};
}
