import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';
import type { Operation } from '@/models/operations/operation';
import type { OperationRecord } from '@/models/operations/operation-record';
import type { TrackingStatus } from '@/services/operations/tracking-service';

export function useActiveOperation(): Operation | null {
  return useStore(useServices().operations.activeStore, (state) => state.operation);
}

/** The data is null for an unknown `operationId`. */
export function useOperationRecord(operationId: string): UseQueryResult<OperationRecord | null> {
  const { operations } = useServices();
  return useQuery({
    queryKey: ['operations', 'record', operationId],
    queryFn: () => operations.getOperationRecord(operationId),
  });
}

export function useTrackingStatus<Value>(select: (status: TrackingStatus) => Value): Value {
  return useStore(useServices().operations.tracking.store, select);
}
