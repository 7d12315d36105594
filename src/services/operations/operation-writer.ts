import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '@/api/database';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import type { TrackingState } from '@/models/operations/fix-batch';
import { advanceLogClock, type LogClock, wasClockSetBack } from '@/models/operations/log-clock';
import type { Operation } from '@/models/operations/operation';
import { insertEvent } from '@/repositories/operations/events';
import {
  commitRevision,
  findOperationState,
  type OperationState,
  updateOperation,
} from '@/repositories/operations/operations';
import type { ServiceContext } from '@/services/service-context';

export interface LoggedWrite {
  transaction: SqlExecutor;
  operation: Operation;
  tracking: TrackingState;
  /** The time to log. It is later than every time logged for this operation so far. */
  loggedAt: string;
  saveOperation(operation: Operation): Promise<void>;
}

export type RunLoggedWrite = <Result>(
  operationId: string,
  task: (write: LoggedWrite) => Promise<Result>,
) => Promise<Result>;

export interface ActiveOperationState {
  /** Changes with the operation's own fields, not with fixes or child rows. */
  operation: Operation | null;
  /** False until the database has been read at launch. */
  isLoaded: boolean;
  /** True from a launch during an operation until its screen has been opened. */
  isReopenPending: boolean;
}

export interface OperationWriter {
  activeStore: StoreApi<ActiveOperationState>;
  /** Runs `task` in one transaction. Rejects for a closed operation. */
  runLoggedWrite: RunLoggedWrite;
  /** The same for notes and deletions of personal data, which a closed operation allows. */
  runNoteWrite: RunLoggedWrite;
  /**
   * Advances the operation's clock, and logs it if the device clock was set back. Read `deviceTimeMs` when queueing
   * the transaction: a busy database then delays no logged time, and the times arrive in order.
   */
  readLogClock(transaction: SqlExecutor, state: OperationState, deviceTimeMs: number): Promise<LogClock>;
  publishOperation(operation: Operation): void;
}

export function createOperationWriter({ database, clock, random }: ServiceContext): OperationWriter {
  const activeStore = createStore<ActiveOperationState>(() => ({
    operation: null,
    isLoaded: false,
    isReopenPending: false,
  }));

  function publishOperation(operation: Operation): void {
    if (operation.status !== 'closed') {
      activeStore.setState({ operation });
    } else if (activeStore.getState().operation?.id === operation.id) {
      activeStore.setState({ operation: null });
    }
  }

  async function readLogClock(
    transaction: SqlExecutor,
    state: OperationState,
    deviceTimeMs: number,
  ): Promise<LogClock> {
    const logClock = advanceLogClock(state.clock, deviceTimeMs);
    if (state.operation.status !== 'closed' && wasClockSetBack(state.clock, logClock)) {
      await insertEvent(transaction, {
        id: random.createId(),
        operationId: state.operation.id,
        kind: 'clockSetBack',
        occurredAt: new Date(logClock.lastLoggedMs).toISOString(),
      });
      return advanceLogClock(logClock, deviceTimeMs);
    }
    return logClock;
  }

  const runNoteWrite: RunLoggedWrite = async (operationId, task) => {
    const deviceTimeMs = clock.getNow().getTime();
    let savedOperation: Operation | null = null;
    const result = await database.runTransaction(async (transaction) => {
      const state = await findOperationState(transaction, operationId);
      if (state === null) {
        throw new UserError(`No operation with id "${operationId}"`, t('operations.errors.notFound'));
      }
      const logClock = await readLogClock(transaction, state, deviceTimeMs);
      await commitRevision(transaction, operationId, logClock);
      return task({
        transaction,
        operation: state.operation,
        tracking: state.tracking,
        loggedAt: new Date(logClock.lastLoggedMs).toISOString(),
        async saveOperation(operation) {
          await updateOperation(transaction, operation);
          savedOperation = operation;
        },
      });
    });
    if (savedOperation !== null) {
      publishOperation(savedOperation);
    }
    return result;
  };

  const runLoggedWrite: RunLoggedWrite = (operationId, task) =>
    runNoteWrite(operationId, (write) => {
      if (write.operation.status === 'closed') {
        throw new UserError(`Operation "${operationId}" is closed and read-only`, t('operations.errors.closed'));
      }
      return task(write);
    });

  return { activeStore, runLoggedWrite, runNoteWrite, readLogClock, publishOperation };
}
