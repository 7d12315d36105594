import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/api/operations/location-provider';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';
import { createTaskQueue } from '@/lib/task-queue';
import type { LocationFix } from '@/models/operations/location-fix';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

/** The watcher and the background task deliver the same fix up to this far apart. */
const MAX_DELIVERY_DELAY_MS = 10_000;

type BackgroundReason = 'operation' | 'shift';

interface PositionState {
  /** The latest fix. It may be inaccurate: check `isUsableFix` where that matters. */
  fix: LocationFix | null;
  /** Null until the device has been asked. */
  access: LocationAccess | null;
}

export interface PositionService extends BackgroundService {
  store: StoreApi<PositionState>;
  /** Reports every fix, oldest first, from the foreground and the background. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Shows the system's permission prompt if the user has not answered it yet. */
  requestAccess(): Promise<void>;
  /** Keeps foreground updates running until the returned function is called. */
  watchPosition(): Unsubscribe;
  /** Keeps updates running with the screen off. A request outlives the process, so release it at launch if obsolete. */
  requestBackgroundUpdates(reason: BackgroundReason): Promise<void>;
  releaseBackgroundUpdates(reason: BackgroundReason): Promise<void>;
}

export function isLocationAvailable(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

/** `recordFixes` receives each fix from one source only: the background task while it runs, else the watcher. */
export function createPositionService(
  { locationProvider, appLifecycle, clock, settingsStorage }: ServiceContext,
  recordFixes: (fixes: LocationFix[]) => Promise<void>,
): PositionService {
  const store = createStore<PositionState>(() => ({ fix: null, access: null }));
  const requests = createPersistedStore(settingsStorage, 'background-location', { operation: false, shift: false });
  const fixEmitter = createEmitter<LocationFix>();
  const enqueueTask = createTaskQueue();
  let watcherCount = 0;
  let isBackgroundRunning = false;
  let wasPromptDeclined = false;
  let stopWatcher: Unsubscribe | null = null;
  let unsubscribeLifecycle: Unsubscribe | null = null;

  const isBackgroundRequested = () => Object.values(requests.getState()).includes(true);
  const canStartUpdates = () => isLocationAvailable(store.getState().access) && appLifecycle.isInForeground();

  function publishFix(fix: LocationFix): void {
    const previousMs = store.getState().fix?.timestampMs ?? -Infinity;
    const wasClockSetBack =
      previousMs > clock.getNow().getTime() && previousMs - fix.timestampMs >= MAX_DELIVERY_DELAY_MS;
    if ((fix.lat !== 0 || fix.lng !== 0) && (fix.timestampMs > previousMs || wasClockSetBack)) {
      store.setState({ fix });
      fixEmitter.emit(fix);
    }
  }

  function handleWatcherFix(fix: LocationFix): void {
    publishFix(fix);
    if (!isBackgroundRunning && requests.getState().operation) {
      void recordFixes([fix]);
    }
  }

  async function updateWatcher(): Promise<void> {
    const isNeeded =
      unsubscribeLifecycle !== null && canStartUpdates() && (watcherCount > 0 || isBackgroundRequested());
    if (isNeeded) {
      // A watcher that fails to start delivers no fixes, which the screens show. The next update tries again.
      stopWatcher ??= await locationProvider.watchPosition(handleWatcherFix).catch(() => null);
    } else {
      stopWatcher?.();
      stopWatcher = null;
    }
  }

  async function updateBackgroundTask(): Promise<void> {
    if (!isBackgroundRequested()) {
      isBackgroundRunning = false;
      await locationProvider.stopBackgroundUpdates();
    } else if (canStartUpdates()) {
      const notification = { title: t('operations.tracking.title'), body: t('operations.tracking.body') };
      isBackgroundRunning = await locationProvider.startBackgroundUpdates(notification).then(
        () => true,
        () => false,
      );
    }
  }

  function refreshUpdates(): Promise<void> {
    return enqueueTask(async () => {
      const reportedAccess = await locationProvider.getAccess();
      // After a first refusal, Android reports "undetermined", because it would show the prompt once more.
      const access = reportedAccess === 'undetermined' && wasPromptDeclined ? 'denied' : reportedAccess;
      store.setState(isLocationAvailable(access) ? { access } : { access, fix: null });
      await updateBackgroundTask();
      await updateWatcher();
    });
  }

  function setBackgroundRequest(reason: BackgroundReason, isRequested: boolean): Promise<void> {
    requests.setState({ [reason]: isRequested });
    return refreshUpdates();
  }

  locationProvider.setBackgroundHandler(async (fixes) => {
    [...fixes].sort((first, second) => first.timestampMs - second.timestampMs).forEach(publishFix);
    if (requests.getState().operation) {
      await recordFixes(fixes);
    }
  });

  return {
    store,
    subscribe: fixEmitter.subscribe,
    async requestAccess() {
      if ((await locationProvider.getAccess()) === 'undetermined') {
        await locationProvider.requestAccess();
        wasPromptDeclined = (await locationProvider.getAccess()) === 'undetermined';
        await refreshUpdates();
      }
    },
    watchPosition() {
      watcherCount += 1;
      void enqueueTask(updateWatcher);
      return () => {
        watcherCount -= 1;
        void enqueueTask(updateWatcher);
      };
    },
    requestBackgroundUpdates: (reason) => setBackgroundRequest(reason, true),
    releaseBackgroundUpdates: (reason) => setBackgroundRequest(reason, false),
    start() {
      // The system may have ended the task, or the user may have changed the permission, while the app was away.
      unsubscribeLifecycle = appLifecycle.subscribe(() => void refreshUpdates());
      return refreshUpdates();
    },
    stop() {
      unsubscribeLifecycle?.();
      unsubscribeLifecycle = null;
      void updateWatcher();
    },
  };
}
