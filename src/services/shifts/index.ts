import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { RegionServices } from '@/services/regions';
import type { AddressServices } from '@/services/addresses';
import type { TemplateServices } from '@/services/templates';
import type { MapServices } from '@/services/maps';
import type { OperationServices } from '@/services/operations';
import type { NavigationServices } from '@/services/navigation';
import type { ArchiveServices } from '@/services/archive';
import type { DocumentServices } from '@/services/documents';

export type ShiftServices = BackgroundService;

export function createShiftServices(
  context: ServiceContext & {
    regions: RegionServices;
    addresses: AddressServices;
    templates: TemplateServices;
    maps: MapServices;
    operations: OperationServices;
    navigation: NavigationServices;
    archive: ArchiveServices;
    documents: DocumentServices;
  },
): ShiftServices {
  return { async start() {}, stop() {} };
}
