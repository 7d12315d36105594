import type { Database, SqlConnection } from '@/api/database';
import { createTaskQueue } from '@/lib/task-queue';

import { runInTransaction } from './transaction';

export interface QueuedDatabase extends Database {
  /** Closes the connection after all queued calls, and runs `whileClosed` before a later call opens it again. */
  close(whileClosed?: () => Promise<void>): Promise<void>;
}

/** Opens the connection at the first call, and keeps other calls out of a running transaction. */
export function createQueuedDatabase(openConnection: () => Promise<SqlConnection>): QueuedDatabase {
  const enqueueTask = createTaskQueue();
  let openedConnection: SqlConnection | undefined;

  function enqueue<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      openedConnection ??= await openConnection();
      return task(openedConnection);
    });
  }

  return {
    runQuery: (sql, parameters) => enqueue((connection) => connection.runQuery(sql, parameters)),
    runStatement: (sql, parameters) => enqueue((connection) => connection.runStatement(sql, parameters)),
    runTransaction: (task) => enqueue((connection) => runInTransaction(connection, task)),
    close: (whileClosed) =>
      enqueueTask(async () => {
        await openedConnection?.close();
        openedConnection = undefined;
        await whileClosed?.();
      }),
  };
}
