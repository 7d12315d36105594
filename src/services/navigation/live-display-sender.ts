import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/lib/berlin-time';
import { isLiveUpdateDue, type LiveContent, type SentContent } from '@/models/navigation/guidance/live-content';
import { createPersistedStore } from '@/stores/create-persisted-store';

import type { NavigationContext } from './navigation-context';

export interface LiveDisplaySender {
  /** `isBlocked` is true while the system refuses to start a display. */
  store: StoreApi<{ isBlocked: boolean }>;
  /** True when the display will soon reach its lifetime and cannot be renewed, because the app is in the background. */
  isExpiring(): boolean;
  /** Shows `content`, or removes the display for null. `isUrgent` skips the throttle. Never rejects. */
  sendContent(content: LiveContent | null, isUrgent: boolean): Promise<void>;
}

/** A display is replaced at this age if the app is in the foreground, which restarts its lifetime. */
const RENEWAL_AGE_MS = 30 * MINUTE_MS;
const EXPIRY_WARNING_MS = 30 * MINUTE_MS;

export function createLiveDisplaySender(context: NavigationContext): LiveDisplaySender {
  const { liveDisplay, clock, appLifecycle, operations } = context;
  const { lifetimeMs } = liveDisplay;
  const store = createStore(() => ({ isBlocked: false }));
  const memory = createPersistedStore(context.settingsStorage, 'live-display', {
    startedAtMs: null as number | null,
    hasRequestedPermission: false,
  });
  let sent: SentContent | null = null;
  /** False at launch, when a display of the previous process may still be showing. */
  let isKnownEnded = false;

  const getAgeMs = () => clock.getNow().getTime() - (memory.getState().startedAtMs ?? Infinity);

  /** Asks once, and only after the location prompt, since Android shows one prompt at a time. */
  function requestPermissionOnce(): void {
    const { access } = operations.position.store.getState();
    const canAsk = access !== null && access !== 'undetermined' && appLifecycle.isInForeground();
    if (memory.getState().hasRequestedPermission || !canAsk) return;
    memory.setState({ hasRequestedPermission: true });
    liveDisplay.requestPermission().catch(() => undefined);
  }

  async function startDisplay(content: LiveContent, staleAt: Date): Promise<void> {
    requestPermissionOnce();
    try {
      await liveDisplay.startDisplay(content, staleAt);
      memory.setState({ startedAtMs: clock.getNow().getTime() });
      store.setState({ isBlocked: false });
    } catch {
      store.setState({ isBlocked: true });
    }
  }

  async function showContent(content: LiveContent, isUrgent: boolean): Promise<void> {
    const nowMs = clock.getNow().getTime();
    const canStart = lifetimeMs === null || appLifecycle.isInForeground();
    const isRenewalDue = lifetimeMs !== null && canStart && !store.getState().isBlocked && getAgeMs() >= RENEWAL_AGE_MS;
    if (!isUrgent && !isRenewalDue && !isLiveUpdateDue(sent, content, nowMs)) return;

    sent = { content, sentAtMs: nowMs };
    isKnownEnded = false;
    const staleAt = new Date(nowMs + content.validityMs);
    const isShowing = await liveDisplay.isShowing();
    if (canStart && (!isShowing || isRenewalDue)) await startDisplay(content, staleAt);
    else if (isShowing) await liveDisplay.updateDisplay(content, staleAt);
  }

  async function endDisplay(): Promise<void> {
    if (isKnownEnded) return;
    sent = null;
    memory.setState({ startedAtMs: null });
    await liveDisplay.endDisplay();
    isKnownEnded = true;
  }

  return {
    store,
    isExpiring: () =>
      lifetimeMs !== null && !appLifecycle.isInForeground() && getAgeMs() >= lifetimeMs - EXPIRY_WARNING_MS,
    async sendContent(content, isUrgent) {
      try {
        await (content === null ? endDisplay() : showContent(content, isUrgent));
      } catch {
        // The user may dismiss a display during an update. The next call sends the content again.
        sent = null;
      }
    },
  };
}
