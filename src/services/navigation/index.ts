import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';
import type { TemplateServices } from '@/services/templates';
import type { MapServices } from '@/services/maps';
import type { OperationServices } from '@/services/operations';

export type NavigationServices = BackgroundService;

export function createNavigationServices(
  context: ServiceContext & {
    regions: RegionServices;
    addresses: AddressServices;
    templates: TemplateServices;
    maps: MapServices;
    operations: OperationServices;
  },
): NavigationServices {
  return { async start() {}, stop() {} };
}
