import type { AudioPlayer, AudioRecorder, RecordedFile } from '@/api/operations/audio';

import type { FakeContext } from '../fake-context';

const PROGRESS_INTERVAL_MS = 250;
const START_TIME_KEY = 'recording-start';

export interface FakeAudioRecorder extends AudioRecorder {
  /** Pauses the running recording, as a phone call does. */
  interruptRecording(): void;
}

/** A fake clip holds no sound, only its duration as text. */
export function encodeFakeClip(durationMs: number): Uint8Array {
  return new TextEncoder().encode(String(durationMs));
}

/** A recording that was never stopped lasts until the next launch finds it. */
export function createFakeAudioRecorder({
  conditions,
  clock,
  fileStore,
  deviceStorage,
}: FakeContext): FakeAudioRecorder {
  let interruptRecording: (() => void) | null = null;

  function createFile(startedAtMs: number): RecordedFile {
    deviceStorage.removeItem(START_TIME_KEY);
    const durationMs = Math.max(0, clock.getNow().getTime() - startedAtMs);
    return { uri: fileStore.createCacheFile(encodeFakeClip(durationMs)), durationMs };
  }

  return {
    getPermission: async () => conditions.getState().microphonePermission,
    async requestPermission() {
      if (conditions.getState().microphonePermission === 'undetermined') {
        conditions.setState({ microphonePermission: 'granted' });
      }
      return conditions.getState().microphonePermission;
    },
    async startRecording(onInterrupted) {
      const startedAtMs = clock.getNow().getTime();
      deviceStorage.setItem(START_TIME_KEY, String(startedAtMs));
      interruptRecording = onInterrupted;
      return {
        async stop() {
          interruptRecording = null;
          return createFile(startedAtMs);
        },
      };
    },
    async findUnfinishedRecording() {
      const startedAtMs = deviceStorage.getItem(START_TIME_KEY);
      return startedAtMs === null ? null : createFile(Number(startedAtMs));
    },
    deleteUnfinishedRecording: async () => deviceStorage.removeItem(START_TIME_KEY),
    interruptRecording: () => interruptRecording?.(),
  };
}

/** Plays silence for the duration in a fake clip. */
export function createFakeAudioPlayer({ fileStore }: FakeContext): AudioPlayer {
  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      const file = (await fileStore.listFiles('operations')).find(({ path }) => fileStore.getUri(path) === uri);
      if (file === undefined) {
        throw new Error(`No file at uri "${uri}"`);
      }
      const durationMs = Number(new TextDecoder().decode(await fileStore.readBytes(file.path)));
      let positionMs = 0;
      const timer = setInterval(() => {
        positionMs += PROGRESS_INTERVAL_MS;
        if (positionMs < durationMs) {
          onProgress(positionMs);
        } else {
          onEnd();
        }
      }, PROGRESS_INTERVAL_MS);
      return { stop: () => clearInterval(timer) };
    },
  };
}
