import type { ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';
import type { TemplateServices } from '@/services/templates';

export type MapServices = object;

export function createMapServices(
  context: ServiceContext & { regions: RegionServices; addresses: AddressServices; templates: TemplateServices },
): MapServices {
  return {};
}
