import type { StoreApi } from 'zustand/vanilla';

import type { LiveDisplay } from '@/api/navigation/dependencies';
import { HOUR_MS } from '@/lib/berlin-time';
import type { LiveContent } from '@/models/navigation/guidance/live-content';
import { createPersistedStore } from '@/stores/create-persisted-store';

import type { FakeContext } from '../fake-context';

interface LiveDisplayState {
  content: LiveContent | null;
  staleAtMs: number;
  startCount: number;
  updateCount: number;
}

export interface FakeLiveDisplay extends LiveDisplay {
  store: StoreApi<LiveDisplayState>;
}

/** Behaves like a Live Activity: it starts only in the foreground and survives a restart of the app. */
export function createFakeLiveDisplay({ deviceStorage, conditions, appLifecycle }: FakeContext): FakeLiveDisplay {
  const store = createPersistedStore<LiveDisplayState>(deviceStorage, 'live-display', {
    content: null,
    staleAtMs: 0,
    startCount: 0,
    updateCount: 0,
  });

  return {
    store,
    lifetimeMs: 8 * HOUR_MS,
    getPermission: async () => conditions.getState().notificationPermission,
    async requestPermission() {
      if (conditions.getState().notificationPermission === 'undetermined') {
        conditions.setState({ notificationPermission: 'granted' });
      }
    },
    isShowing: async () => store.getState().content !== null,
    async startDisplay(content, staleAt) {
      const { notificationPermission } = conditions.getState();
      if (notificationPermission !== 'granted')
        throw new Error(`notificationPermission is "${notificationPermission}"`);
      if (!appLifecycle.isInForeground()) throw new Error('startDisplay requires the foreground');
      store.setState(({ startCount }) => ({ content, staleAtMs: staleAt.getTime(), startCount: startCount + 1 }));
    },
    async updateDisplay(content, staleAt) {
      store.setState(({ updateCount }) => ({ content, staleAtMs: staleAt.getTime(), updateCount: updateCount + 1 }));
    },
    endDisplay: async () => void store.setState({ content: null }),
  };
}
