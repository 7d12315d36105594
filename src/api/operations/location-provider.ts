import type { PermissionStatus } from '@/api/device';
import type { Unsubscribe } from '@/lib/emitter';
import type { LocationFix } from '@/models/operations/location-fix';

/** `approximate`: granted without precise location. `servicesDisabled`: location is switched off for the whole device. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesDisabled';

/** The text of Android's foreground service notification. */
interface TrackingNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Asks for the when-in-use permission, which suffices for background updates. */
  requestAccess(): Promise<void>;
  /** Delivers about one fix a second while the app is in the foreground. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  /** Must be called before the first `await` of the process. The task stays alive until `handler` resolves. */
  setBackgroundHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
  /** Starts or restarts delivery to the background handler. Rejects while the app is in the background. */
  startBackgroundUpdates(notification: TrackingNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
