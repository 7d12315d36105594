import type { OperationDependencies } from '@/api/operations/dependencies';

export type OperationFakes = OperationDependencies;
