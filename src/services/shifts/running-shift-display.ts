import type { Unsubscribe } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/task-queue';
import { describeRunningShift } from '@/models/shifts/labels';
import type { Shift } from '@/models/shifts/shift';
import { isShiftAbandoned, isShiftOverdue } from '@/models/shifts/shift-times';
import type { NavigationServices } from '@/services/navigation';
import type { OperationServices } from '@/services/operations';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { loadRunningShift } from './load-calendar';

export interface RunningShiftDisplay extends BackgroundService {
  /** Never rejects: it follows a committed write, which the user would repeat after an error. */
  reloadShift(): Promise<void>;
}

/** Shows the running shift on the lock screen and keeps the position current for it. */
export function createRunningShiftDisplay(
  context: ServiceContext & { operations: OperationServices; navigation: NavigationServices },
): RunningShiftDisplay {
  const { database, clock, navigation } = context;
  const { position } = context.operations;
  const enqueueTask = createTaskQueue();
  let runningShift: Shift | null = null;
  // Null at launch, because a background request can have outlived the previous process.
  let isPositionRequested: boolean | null = null;
  let unsubscribeFromFixes: Unsubscribe | undefined;

  async function updateDisplay(): Promise<void> {
    const now = clock.getNow();
    // A forgotten shift must not drain the battery for days.
    const shift = runningShift && !isShiftAbandoned(runningShift, now) ? runningShift : null;
    navigation.setShiftDisplay(shift && { title: describeRunningShift(shift, now) });
    if (isPositionRequested !== (shift !== null)) {
      await (shift ? position.requestBackgroundUpdates('shift') : position.releaseBackgroundUpdates('shift'));
      isPositionRequested = shift !== null;
    }
  }

  function reloadShift(): Promise<void> {
    return enqueueTask(async () => {
      runningShift = await loadRunningShift(database);
      await updateDisplay();
    }).catch(() => undefined);
  }

  // Timers pause in the background, so fixes tell the passing of time.
  function handleFix(): void {
    if (runningShift && isShiftOverdue(runningShift, clock.getNow())) {
      enqueueTask(updateDisplay).catch(() => undefined);
    }
  }

  return {
    reloadShift,
    start() {
      unsubscribeFromFixes = position.subscribe(handleFix);
      return reloadShift();
    },
    stop: () => unsubscribeFromFixes?.(),
  };
}
