import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ExpoSpeech from 'expo-speech';

import type { SharedDependencies } from '@/api/dependencies';
import type { NavigationDependencies } from '@/api/navigation/dependencies';

import { createLiveDisplay } from './live-display';

const KEEP_AWAKE_TAG = 'guidance';

export function createNavigationAdapters({ platform }: SharedDependencies): NavigationDependencies {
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
    wakeLock: {
      setScreenAwake: (isAwake) =>
        isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    liveDisplay: createLiveDisplay(),
  };
}
