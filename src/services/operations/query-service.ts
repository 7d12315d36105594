import type { AddressRef } from '@/models/addresses/address-ref';
import { getBoundsAround } from '@/models/maps/coordinates';
import type { Operation } from '@/models/operations/operation';
import type { OperationRecord } from '@/models/operations/operation-record';
import type { TrackPoint } from '@/models/operations/track';
import { isSameLocation } from '@/models/templates/location-template';
import { findOperationRecord } from '@/repositories/operations/operation-records';
import {
  findActiveOperationState,
  findOperationsBetween,
  findOperationsInBounds,
  findOperationState,
} from '@/repositories/operations/operations';
import { findTrackPoints } from '@/repositories/operations/tracks';
import type { ServiceContext } from '@/services/service-context';

/** The greatest distance at which `isSameLocation` matches. */
const ADDRESS_SEARCH_RADIUS_METERS = 300;

export interface QueryService {
  getActiveOperation(): Promise<Operation | null>;
  getOperation(operationId: string): Promise<Operation | null>;
  getOperationRecord(operationId: string): Promise<OperationRecord | null>;
  getTrack(operationId: string): Promise<TrackPoint[]>;
  /** Returns the operations that started in [start, end), oldest first. */
  findOperationsBetween(start: string, end: string): Promise<Operation[]>;
  /** Returns the newest first. */
  findOperationsAtAddress(address: AddressRef): Promise<Operation[]>;
}

export function createQueryService({ database }: ServiceContext): QueryService {
  return {
    getActiveOperation: async () => (await findActiveOperationState(database))?.operation ?? null,
    getOperation: async (operationId) => (await findOperationState(database, operationId))?.operation ?? null,
    // One transaction gives a consistent record, and keeps the writes of fixes from delaying each of its queries.
    getOperationRecord: (operationId) =>
      database.runTransaction((transaction) => findOperationRecord(transaction, operationId)),
    getTrack: (operationId) => findTrackPoints(database, operationId),
    findOperationsBetween: (start, end) => findOperationsBetween(database, start, end),
    async findOperationsAtAddress(address) {
      const nearby = await findOperationsInBounds(database, getBoundsAround(address, ADDRESS_SEARCH_RADIUS_METERS));
      return nearby.filter((operation) => isSameLocation(operation.address, address));
    },
  };
}
