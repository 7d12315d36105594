import type { RegionDependencies } from '@/api/regions/dependencies';

export type RegionFakes = RegionDependencies;
