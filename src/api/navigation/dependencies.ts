export type NavigationDependencies = object;
