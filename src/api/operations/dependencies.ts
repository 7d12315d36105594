export type OperationDependencies = object;
