import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SettingsStorage } from '@/api/device';
import type { AudioRecorder, RunningRecording } from '@/api/operations/audio';
import { measureAdtsDurationMs } from '@/models/operations/adts';

import { toPermissionStatus } from '../permission-status';
import { acquireAudioSession, type ReleaseAudioSession } from './audio-session';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  directory: 'document',
  // iOS derives the ADTS container from the extension.
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};
const STATUS_INTERVAL_MS = 250;
const LAST_RECORDING_KEY = 'last-recording-path';

function createNativeRecorder(): NativeRecorder {
  // The native constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

/** expo-audio sends no event when an interruption pauses the recorder, so its status is polled. */
function observeRecording(
  recorder: NativeRecorder,
  uri: string,
  releaseSession: ReleaseAudioSession,
  onInterrupted: () => void,
): RunningRecording {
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
        recorder.release();
        await releaseSession();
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
    getPermission: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

    async startRecording(onInterrupted) {
      const releaseSession = await acquireAudioSession('recording');
      let recorder: NativeRecorder | undefined;
      try {
        recorder = createNativeRecorder();
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        const { uri } = recorder;
        if (uri === null) {
          throw new Error('recorder.uri is null after prepareToRecordAsync');
        }
        storage.setItem(LAST_RECORDING_KEY, Paths.relative(Paths.document, uri));
        recorder.record();
        return observeRecording(recorder, uri, releaseSession, onInterrupted);
      } catch (error) {
        recorder?.release();
        await releaseSession();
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
