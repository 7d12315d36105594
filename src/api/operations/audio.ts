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

export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `onInterrupted` once if the system pauses the recording, as it does for a phone call. */
  startRecording(onInterrupted: () => void): Promise<RunningRecording>;
  /** Deletes the unplayable file that process death during a recording leaves behind. */
  deleteUnfinishedRecording(): Promise<void>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

export interface RunningPlayback {
  /** Releases the player. Also required after `onEnd` and `onError`. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(uri: string, listeners: PlaybackListeners): Promise<RunningPlayback>;
}
