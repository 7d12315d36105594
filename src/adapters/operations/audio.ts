import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SettingsStorage } from '@/api/device';
import type { AudioPlayer, AudioRecorder, RunningRecording } from '@/api/operations/audio';
import { measureAdtsDurationMs } from '@/models/operations/adts';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  directory: 'document',
  // iOS derives the ADTS container from the extension.
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};
const STATUS_INTERVAL_MS = 250;
const LAST_RECORDING_KEY = 'last-recording-path';

let isRecording = false;

/** The only caller of `setAudioModeAsync`: on iOS, a mode without `allowsRecording` stops a running recording. */
function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: true,
    interruptionMode: isRecording ? 'doNotMix' : 'duckOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  isRecording = false;
  await applyAudioMode();
}

/** expo-audio sends no event when an interruption pauses the recorder, so its status is polled. */
function observeRecording(recorder: NativeRecorder, uri: string, onInterrupted: () => void): RunningRecording {
  let durationMs = 0;
  const timer = setInterval(() => {
    const status = recorder.getStatus();
    durationMs = Math.max(durationMs, status.durationMillis);
    if (!status.isRecording) {
      clearInterval(timer);
      onInterrupted();
    }
  }, STATUS_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      // Stopping resets the duration to 0.
      durationMs = Math.max(durationMs, recorder.getStatus().durationMillis);
      try {
        await recorder.stop();
        return { uri, durationMs };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export function createAudioRecorder(storage: SettingsStorage): AudioRecorder {
  /** A saved recording has been moved away from its path. */
  function findUnfinishedFile(): File | null {
    const path = storage.getItem(LAST_RECORDING_KEY);
    const file = path === null ? null : new File(Paths.document, path);
    return file?.exists ? file : null;
  }

  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

    async startRecording(onInterrupted) {
      // The native constructor takes the platform's options at the top level.
      const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
      const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
      try {
        isRecording = true;
        await applyAudioMode();
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        const { uri } = recorder;
        if (uri === null) {
          throw new Error('recorder.uri is null after prepareToRecordAsync');
        }
        storage.setItem(LAST_RECORDING_KEY, Paths.relative(Paths.document, uri));
        recorder.record();
        return observeRecording(recorder, uri, onInterrupted);
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },

    async findUnfinishedRecording() {
      const file = findUnfinishedFile();
      return file && { uri: file.uri, durationMs: measureAdtsDurationMs(await file.bytes()) };
    },

    async deleteUnfinishedRecording() {
      findUnfinishedFile()?.delete();
      storage.removeItem(LAST_RECORDING_KEY);
    },
  };
}

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listeners) {
    await applyAudioMode();
    const player = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        listeners.onError();
      } else if (status.didJustFinish) {
        listeners.onEnd();
      } else {
        listeners.onProgress(status.currentTime * 1000);
      }
    });
    player.play();
    return {
      stop() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
