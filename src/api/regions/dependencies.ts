export type RegionDependencies = object;
