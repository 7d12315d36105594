export type AddressDependencies = object;
