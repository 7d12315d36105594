import type { Operation } from '@/models/operations/operation';
import { getOperationRange } from '@/models/shifts/shift-times';
import type { OperationServices } from '@/services/operations';
import type { ServiceContext } from '@/services/service-context';

import { loadShift } from './load-calendar';

export interface ShiftOperations {
  operations: Operation[];
  distanceMeters: number;
}

/** An operation belongs to the shift during which it started, so correcting the shift's times reassigns it. */
export async function loadShiftOperations(
  context: ServiceContext & { operations: OperationServices },
  shiftId: string,
): Promise<ShiftOperations> {
  const loadedShift = await loadShift(context.database, shiftId);
  const range = loadedShift && getOperationRange(loadedShift.shift, context.clock.getNow());
  const operations = range ? await context.operations.findOperationsBetween(range.start, range.end) : [];
  return { operations, distanceMeters: operations.reduce((sum, operation) => sum + operation.distanceMeters, 0) };
}
