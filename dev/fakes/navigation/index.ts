import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NavigationDependencies, Speech, WakeLock } from '@/api/navigation/dependencies';

import type { FakeContext } from '../fake-context';
import { createFakeLiveDisplay, type FakeLiveDisplay } from './live-display';
import { createFakeOnlineRouter } from './online-router';

export interface NavigationFakes extends NavigationDependencies {
  speech: Speech & { store: StoreApi<{ spokenTexts: string[]; isSpeaking: boolean }> };
  wakeLock: WakeLock & { store: StoreApi<{ isAwake: boolean }> };
  liveDisplay: FakeLiveDisplay;
}

export function createNavigationFakes(context: FakeContext): NavigationFakes {
  const speechStore = createStore(() => ({ spokenTexts: [] as string[], isSpeaking: false }));
  const wakeLockStore = createStore(() => ({ isAwake: false }));

  return {
    onlineRouter: createFakeOnlineRouter(context.conditions),
    speech: {
      store: speechStore,
      async speakText(text) {
        speechStore.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text], isSpeaking: true }));
      },
      stopSpeaking: async () => speechStore.setState({ isSpeaking: false }),
    },
    wakeLock: { store: wakeLockStore, setScreenAwake: async (isAwake) => wakeLockStore.setState({ isAwake }) },
    liveDisplay: createFakeLiveDisplay(context),
  };
}
