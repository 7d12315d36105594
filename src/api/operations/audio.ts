import type { PermissionStatus } from '@/api/device';

export interface RecordedFile {
  /** For `FileStore.importFile`. */
  uri: string;
  durationMs: number;
}

export interface RunningRecording {
  /** Finalises the file. Also required after an interruption. */
  stop(): Promise<RecordedFile>;
}

/** Records ADTS AAC, which has no trailer and so stays playable when the process dies. */
export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `onInterrupted` once if the system pauses the recording, as it does for a phone call. */
  startRecording(onInterrupted: () => void): Promise<RunningRecording>;
  /** Returns the last recording if it was never imported, as after process death. An unplayable one lasts 0 ms. */
  findUnfinishedRecording(): Promise<RecordedFile | null>;
  deleteUnfinishedRecording(): Promise<void>;
}

interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

interface RunningPlayback {
  /** Releases the player. Also required after `onEnd` and `onError`. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(uri: string, listeners: PlaybackListeners): Promise<RunningPlayback>;
}
