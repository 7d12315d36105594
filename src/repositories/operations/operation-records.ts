import type { SqlReader } from '@/api/database';
import type { OperationRecord } from '@/models/operations/operation-record';
import { findOperationShapes } from '@/repositories/maps/shapes';

import { findAddenda } from './addenda';
import { findSubjects } from './descriptions';
import { findEvents } from './events';
import { findOperationState } from './operations';
import { findSecondaryLocations } from './secondary-locations';
import { findTrackGaps } from './tracks';
import { findVehicles } from './vehicles';

export async function findOperationRecord(reader: SqlReader, operationId: string): Promise<OperationRecord | null> {
  const state = await findOperationState(reader, operationId);
  if (state === null) {
    return null;
  }
  return {
    operation: state.operation,
    vehicles: await findVehicles(reader, operationId),
    subjects: await findSubjects(reader, operationId),
    shapes: await findOperationShapes(reader, operationId),
    secondaryLocations: await findSecondaryLocations(reader, operationId),
    events: await findEvents(reader, operationId),
    addenda: await findAddenda(reader, operationId),
    gaps: await findTrackGaps(reader, operationId),
  };
}
