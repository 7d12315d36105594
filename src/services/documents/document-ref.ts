import type { Operation } from '@/models/operations/operation';
import { findOperationState } from '@/repositories/operations/operations';
import { getOperationDirectory } from '@/services/operations/operation-files';
import type { ServiceContext } from '@/services/service-context';

/** Identifies a statement or a photo folder. */
export interface DocumentRef {
  id: string;
  operationId: string;
}

export function getDocumentDirectory({ id, operationId }: DocumentRef): string {
  return `${getOperationDirectory(operationId)}/documents/${id}`;
}

export async function findOperation({ database }: ServiceContext, operationId: string): Promise<Operation | null> {
  return (await findOperationState(database, operationId))?.operation ?? null;
}

export async function requireOperation(context: ServiceContext, operationId: string): Promise<Operation> {
  const operation = await findOperation(context, operationId);
  if (!operation) throw new Error(`No operation has operationId "${operationId}"`);
  return operation;
}
