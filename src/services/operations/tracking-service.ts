import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '@/api/database';
import { createTaskQueue } from '@/lib/task-queue';
import { getOfferedArrivalTime } from '@/models/operations/arrival';
import { applyFixes, toLoggedFixes } from '@/models/operations/fix-batch';
import type { LocationFix } from '@/models/operations/location-fix';
import {
  findActiveOperationState,
  type OperationState,
  updateOperation,
  updateTracking,
} from '@/repositories/operations/operations';
import { insertTrackGap, insertTrackPoints } from '@/repositories/operations/tracks';
import type { ServiceContext } from '@/services/service-context';

import type { OperationWriter } from './operation-writer';
import type { PreferenceStore } from './preferences';

/** About ten minutes of fixes are kept in memory while the database refuses writes. */
const MAX_PENDING_FIX_COUNT = 600;

/** The active operation's values that change with every fix. */
export interface TrackingStatus {
  distanceMeters: number;
  /** The logged time of the last usable fix. */
  lastFixMs: number | null;
  /** Logged time minus device time. */
  clockOffsetMs: number;
  /** The time of stopping near the scene, while "Eingetroffen?" is offered. */
  offeredArrivalAt: string | null;
  hasWriteFailed: boolean;
}

export interface TrackingService {
  store: StoreApi<TrackingStatus>;
  /** Never rejects: after a failed write, the fixes are written with the next batch. */
  recordFixes(fixes: LocationFix[]): Promise<void>;
  publishStatus(state: OperationState | null): void;
}

function toStatus(state: OperationState | null): TrackingStatus {
  const lastFixMs = state?.tracking.tracker?.lastFix.timestampMs ?? null;
  return {
    distanceMeters: state?.operation.distanceMeters ?? 0,
    lastFixMs,
    clockOffsetMs: state?.clock.offsetMs ?? 0,
    offeredArrivalAt: state && lastFixMs !== null ? getOfferedArrivalTime(state.tracking.stop, lastFixMs) : null,
    hasWriteFailed: false,
  };
}

export function createTrackingService(
  context: ServiceContext,
  writer: OperationWriter,
  preferences: PreferenceStore,
): TrackingService {
  const store = createStore<TrackingStatus>(() => toStatus(null));
  const enqueueTask = createTaskQueue();
  let pendingFixes: LocationFix[] = [];

  // All state comes from the database, because Android may deliver each batch to a new JavaScript runtime.
  async function writeFixes(transaction: SqlExecutor, fixes: LocationFix[], deviceTimeMs: number) {
    const previous = await findActiveOperationState(transaction);
    if (previous === null) {
      return null;
    }
    const clock = await writer.readLogClock(transaction, previous, deviceTimeMs);
    const batch = applyFixes(previous.operation, previous.tracking, toLoggedFixes(fixes, clock));
    const state = { operation: batch.operation, tracking: batch.tracking, clock };
    const hasArrived = batch.operation.status !== previous.operation.status;

    if (batch.points.length > 0) {
      const { isSpeedLoggingEnabled } = preferences.getState();
      const points = isSpeedLoggingEnabled ? batch.points : batch.points.map((point) => ({ ...point, speedKmh: null }));
      await insertTrackPoints(transaction, state.operation.id, points);
    }
    for (const gap of batch.gaps) {
      await insertTrackGap(transaction, state.operation.id, gap);
    }
    if (hasArrived) {
      await updateOperation(transaction, state.operation);
    }
    await updateTracking(transaction, state);
    return { state, hasArrived, hasGap: batch.gaps.length > 0 };
  }

  // Fixes that arrive during a write share the next one, so a slow database never builds up a queue of writes.
  async function writePendingFixes(): Promise<void> {
    const fixes = pendingFixes;
    if (fixes.length === 0) {
      return;
    }
    pendingFixes = [];
    const deviceTimeMs = context.clock.getNow().getTime();
    const result = await context.database
      .runTransaction((transaction) => writeFixes(transaction, fixes, deviceTimeMs))
      .catch(() => 'failed' as const);
    if (result === 'failed') {
      pendingFixes = [...fixes, ...pendingFixes].slice(-MAX_PENDING_FIX_COUNT);
      store.setState({ hasWriteFailed: true });
      return;
    }
    store.setState(toStatus(result?.state ?? null));
    if (result?.hasArrived) {
      writer.publishOperation(result.state.operation);
      context.haptics.playFeedback('success');
    }
    if (result?.hasArrived || result?.hasGap) {
      context.notifyDataChanged();
    }
  }

  return {
    store,
    recordFixes(fixes) {
      pendingFixes = pendingFixes.concat(fixes);
      return enqueueTask(writePendingFixes);
    },
    publishStatus: (state) => store.setState(toStatus(state)),
  };
}
