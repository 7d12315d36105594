import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createTaskQueue } from '@/lib/task-queue';

/** Never rejects: iOS refuses changes to the session during a call, which must not fail a finished recording. */
export type ReleaseAudioSession = () => Promise<void>;

const userCounts = { recording: 0, playback: 0 };
const enqueueTask = createTaskQueue();

// On iOS, a mode without `allowsRecording` stops a recording, and an active session silences or lowers other apps.
async function updateSession(): Promise<void> {
  const isRecording = userCounts.recording > 0;
  await setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: true,
    interruptionMode: isRecording ? 'doNotMix' : 'duckOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
  await setIsAudioActiveAsync(isRecording || userCounts.playback > 0);
}

/** Keeps the app's one audio session active for `purpose` until the returned function is called, once. */
export async function acquireAudioSession(purpose: keyof typeof userCounts): Promise<ReleaseAudioSession> {
  function releaseSession(): Promise<void> {
    userCounts[purpose] -= 1;
    return enqueueTask(updateSession).catch(() => undefined);
  }

  userCounts[purpose] += 1;
  try {
    await enqueueTask(updateSession);
    return releaseSession;
  } catch (error) {
    await releaseSession();
    throw error;
  }
}
