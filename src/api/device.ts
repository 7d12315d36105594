import type { Unsubscribe } from '@/lib/emitter';

/** `undetermined`: the system would show its prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  createId(): string;
  /** Returns cryptographically secure bytes. */
  createBytes(byteCount: number): Uint8Array;
}

/** Unencrypted key-value storage, for settings without personal data. */
export interface SettingsStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getKeys(): string[];
  clear(): void;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Restarts the JavaScript runtime. */
  restartApp(): Promise<void>;
}

export interface Links {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'warning'): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
