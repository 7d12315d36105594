import type { ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';
import type { TemplateServices } from '@/services/templates';
import type { MapServices } from '@/services/maps';
import type { OperationServices } from '@/services/operations';
import type { NavigationServices } from '@/services/navigation';

export type ArchiveServices = object;

export function createArchiveServices(
  context: ServiceContext & {
    regions: RegionServices;
    addresses: AddressServices;
    templates: TemplateServices;
    maps: MapServices;
    operations: OperationServices;
    navigation: NavigationServices;
  },
): ArchiveServices {
  return {};
}
