import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import { getDistanceMeters } from '@/models/maps/coordinates';
import { getSystemMapsUrl } from '@/models/navigation/guidance/system-maps-url';
import type { BackgroundService } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

import { type GuidanceState, isGuidanceFailure } from './guidance-service';
import type { NavigationContext } from './navigation-context';

/** An officer this close to the scene needs no directions. */
const MIN_DISTANCE_METERS = 200;

/**
 * Opens the system maps if an operation's first attempt at guidance fails. It never does so later or a second time,
 * not even after a restart, because that would take the screen from an officer who is typing.
 */
export function createSystemMapsFallback(
  { operations, links, platform, appLifecycle, settingsStorage }: NavigationContext,
  guidanceStore: StoreApi<GuidanceState>,
): BackgroundService {
  const memory = createPersistedStore(settingsStorage, 'system-maps-fallback', { handledOperationId: '' });
  let subscriptions: Unsubscribe[] = [];

  function openMapsIfNeeded(): void {
    const { status } = guidanceStore.getState();
    const { operation } = operations.activeStore.getState();
    const isDecided = status === 'guiding' || (isGuidanceFailure(status) && appLifecycle.isInForeground());
    if (operation === null || !isDecided || memory.getState().handledOperationId === operation.id) return;
    memory.setState({ handledOperationId: operation.id });

    const { fix } = operations.position.store.getState();
    const isNearby =
      fix !== null && fix.accuracyMeters + getDistanceMeters(fix, operation.address) < MIN_DISTANCE_METERS;
    if (status !== 'guiding' && !isNearby) {
      // The panel keeps a button for the same link, which reports a failure.
      links.openUrl(getSystemMapsUrl(platform, operation.address)).catch(() => undefined);
    }
  }

  return {
    async start() {
      // The permission prompt counts as background, so a refusal is acted on when the app returns.
      subscriptions = [guidanceStore.subscribe(openMapsIfNeeded), appLifecycle.subscribe(openMapsIfNeeded)];
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
