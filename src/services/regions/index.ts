import type { BackgroundService, ServiceContext } from '@/services/service-context';

export type RegionServices = BackgroundService;

export function createRegionServices(context: ServiceContext): RegionServices {
  return { async start() {}, stop() {} };
}
