import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AppLifecycle } from '@/api/device';
import type { WakeLock } from '@/api/navigation/dependencies';

const KEEP_AWAKE_TAG = 'guidance';

/** On Android the lock is a flag of the activity, and tracking lets the JavaScript runtime outlive its activity. */
export function createWakeLock(appLifecycle: AppLifecycle): WakeLock {
  let isRequested = false;

  // The library does not set the flag while it still holds the tag.
  async function applyRequest(): Promise<void> {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isRequested) {
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    }
  }

  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) {
      // A refused lock only lets the screen dim as usual.
      applyRequest().catch(() => undefined);
    }
  });

  return {
    setScreenAwake(isAwake) {
      isRequested = isAwake;
      return applyRequest();
    },
  };
}
