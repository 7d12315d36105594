import { createTaskQueue } from '@/lib/task-queue';
import { describeRunningShift } from '@/models/shifts/labels';
import type { NavigationServices } from '@/services/navigation';
import type { OperationServices } from '@/services/operations';
import type { ServiceContext } from '@/services/service-context';

import { loadRunningShift } from './load-calendar';

export interface RunningShiftDisplay {
  /** Shows the running shift on the lock screen and keeps the position current for it, or ends both. */
  refreshDisplay(): Promise<void>;
}

export function createRunningShiftDisplay(
  context: ServiceContext & { operations: OperationServices; navigation: NavigationServices },
): RunningShiftDisplay {
  const { database, clock, operations, navigation } = context;
  const enqueueTask = createTaskQueue();
  // Null at launch, because a background request can have outlived the previous process.
  let isPositionRequested: boolean | null = null;

  return {
    refreshDisplay: () =>
      enqueueTask(async () => {
        const shift = await loadRunningShift(database);
        navigation.setShiftDisplay(shift && { title: describeRunningShift(shift, clock.getNow()) });
        if (isPositionRequested !== (shift !== null)) {
          await (shift
            ? operations.position.requestBackgroundUpdates('shift')
            : operations.position.releaseBackgroundUpdates('shift'));
          isPositionRequested = shift !== null;
        }
      }),
  };
}
