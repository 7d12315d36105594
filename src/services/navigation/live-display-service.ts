import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/task-queue';
import {
  buildLiveContent,
  LIVE_UPDATE_INTERVAL_MS,
  type LiveInput,
  type ShiftDisplay,
} from '@/models/navigation/guidance/live-content';
import { MAX_GUIDANCE_ACCURACY_METERS } from '@/models/navigation/guidance/route-progress';
import type { LocationFix } from '@/models/operations/location-fix';
import type { BackgroundService } from '@/services/service-context';

import type { GuidanceState } from './guidance-service';
import { createLiveDisplaySender, type LiveDisplaySender } from './live-display-sender';
import type { NavigationContext } from './navigation-context';
import type { PreferenceStore } from './preferences';

export interface LiveDisplayService extends BackgroundService {
  store: LiveDisplaySender['store'];
  /** Shows the current address while a shift runs and no operation is active. Null ends that. */
  setShiftDisplay(shift: ShiftDisplay | null): void;
}

export function createLiveDisplayService(
  context: NavigationContext,
  guidanceStore: StoreApi<GuidanceState>,
  preferences: PreferenceStore,
): LiveDisplayService {
  const { activeStore, position } = context.operations;
  const sender = createLiveDisplaySender(context);
  const enqueueTask = createTaskQueue();
  let shift: ShiftDisplay | null = null;
  let ownAddress: { label: string | null; fix: LocationFix } | null = null;
  /** At launch, a display is kept until the operation and the shift have had time to load. */
  let canEndDisplay = false;
  let isRunning = false;
  let subscriptions: Unsubscribe[] = [];

  async function refreshOwnAddress(): Promise<void> {
    const { fix } = position.store.getState();
    if (fix === null || fix.accuracyMeters > MAX_GUIDANCE_ACCURACY_METERS) return;
    if (ownAddress !== null && Math.abs(fix.timestampMs - ownAddress.fix.timestampMs) < LIVE_UPDATE_INTERVAL_MS) return;
    const description = await context.addresses.describePosition(fix).catch(() => null);
    ownAddress = { label: description?.address.label ?? null, fix };
  }

  function collectInput(): LiveInput {
    const { operation } = activeStore.getState();
    const { guidance } = guidanceStore.getState();
    return {
      nowMs: context.clock.getNow().getTime(),
      operation: operation && {
        addressLabel: operation.address.label,
        startedAt: operation.startedAt,
        arrivedAt: operation.arrivedAt,
      },
      step: guidance?.step ?? null,
      shift,
      currentAddressLabel: ownAddress?.label ?? null,
      lastFixMs: (operation === null ? ownAddress : guidance)?.fix.timestampMs ?? null,
      isAddressHidden: preferences.getState().isAddressHidden,
      isExpiring: sender.isExpiring(),
    };
  }

  function refreshDisplay({ isUrgent = false } = {}): void {
    void enqueueTask(async () => {
      const { operation, isLoaded } = activeStore.getState();
      if (!isRunning || !isLoaded) return;
      if (shift !== null && operation === null) await refreshOwnAddress();
      const content = buildLiveContent(collectInput());
      canEndDisplay ||= content !== null;
      if (canEndDisplay) await sender.sendContent(content, isUrgent);
    });
  }

  return {
    store: sender.store,
    setShiftDisplay(nextShift) {
      if (nextShift?.title === shift?.title) return;
      shift = nextShift;
      ownAddress = null;
      refreshDisplay({ isUrgent: true });
    },
    async start() {
      isRunning = true;
      // Timers pause in Android's background, where fixes drive the updates instead.
      const timer = setInterval(() => {
        canEndDisplay = true;
        refreshDisplay();
      }, LIVE_UPDATE_INTERVAL_MS);
      subscriptions = [
        () => clearInterval(timer),
        position.store.subscribe(({ access }, previous) => refreshDisplay({ isUrgent: access !== previous.access })),
        guidanceStore.subscribe(({ status }, previous) => status !== previous.status && refreshDisplay()),
        activeStore.subscribe(() => refreshDisplay({ isUrgent: true })),
        preferences.subscribe(() => refreshDisplay({ isUrgent: true })),
        context.appLifecycle.subscribe(() => refreshDisplay({ isUrgent: true })),
      ];
      refreshDisplay();
    },
    stop() {
      isRunning = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
