export type DocumentDependencies = object;
