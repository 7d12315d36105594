import type { PermissionStatus } from '@/api/device';
import type { LiveContent } from '@/models/navigation/guidance/live-content';
import type { Route, RouteDestination, RouteOrigin } from '@/models/navigation/routing/route';

export interface Router {
  /** Resolves with null if there is no route by car. */
  calculateRoute(from: RouteOrigin, to: RouteDestination): Promise<Route | null>;
}

export interface Speech {
  /** Speaks German `text`, and interrupts whatever is still being spoken. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface WakeLock {
  setScreenAwake(isAwake: boolean): Promise<void>;
}

/** The lock screen and the paired watch. A display outlives the app's process. */
export interface LiveDisplay {
  /** The system ends a display after this time, and starts one only in the foreground. Null without such limits. */
  lifetimeMs: number | null;
  /** Shows no prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  isShowing(): Promise<boolean>;
  /** Shows a new display and then removes any earlier one. Rejects if the user has switched displays off. */
  startDisplay(content: LiveContent, staleAt: Date): Promise<void>;
  updateDisplay(content: LiveContent, staleAt: Date): Promise<void>;
  endDisplay(): Promise<void>;
}

export interface NavigationDependencies {
  /** Asked when no region pack covers a trip. The release has none. */
  onlineRouter: Router | null;
  speech: Speech;
  wakeLock: WakeLock;
  liveDisplay: LiveDisplay;
}
