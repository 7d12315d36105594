import * as ExpoSpeech from 'expo-speech';

import type { SharedDependencies } from '@/api/dependencies';
import type { NavigationDependencies } from '@/api/navigation/dependencies';

import { createLiveDisplay } from './live-display';
import { createWakeLock } from './wake-lock';

export function createNavigationAdapters({ platform, appLifecycle }: SharedDependencies): NavigationDependencies {
  // Android reads the whole tag as a language code and would fall back to the device language for "de-DE".
  const language = platform === 'ios' ? 'de-DE' : 'de';
  return {
    onlineRouter: null,
    speech: {
      async speakText(text) {
        await ExpoSpeech.stop();
        // In its own audio session, iOS lowers other audio during a prompt and leaves the recorder's session alone.
        ExpoSpeech.speak(text, { language, useApplicationAudioSession: false });
      },
      stopSpeaking: ExpoSpeech.stop,
    },
    wakeLock: createWakeLock(appLifecycle),
    liveDisplay: createLiveDisplay(),
  };
}
