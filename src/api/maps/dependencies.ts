export type MapDependencies = object;

export type MapViewDependencies = object;
