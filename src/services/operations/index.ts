import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';
import type { TemplateServices } from '@/services/templates';
import type { MapServices } from '@/services/maps';

export type OperationServices = BackgroundService;

export function createOperationServices(
  context: ServiceContext & {
    regions: RegionServices;
    addresses: AddressServices;
    templates: TemplateServices;
    maps: MapServices;
  },
): OperationServices {
  return { async start() {}, stop() {} };
}
