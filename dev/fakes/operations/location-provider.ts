import type { LocationProvider } from '@/api/operations/location-provider';
import { createEmitter } from '@/lib/emitter';
import type { Coordinates } from '@/models/maps/coordinates';
import type { LocationFix } from '@/models/operations/location-fix';

import { DEMO_START_POSITION } from '../../demo-region/locations';
import type { FakeContext } from '../fake-context';
import { type DriveStep, FIX_INTERVAL_MS, simulateDrive } from './simulate-drive';

const POSITION_KEY = 'position';
const DEFAULT_SPEED_KMH = 50;

export interface FakeLocationProvider extends LocationProvider {
  getPosition(): Coordinates;
  /** Moves the phone and delivers one fix. By default it is accurate, standing still and timed by the fake clock. */
  emitFix(fix: Coordinates & Partial<LocationFix>): Promise<void>;
  /** Delivers one batch to the background task, as the system does with the screen off. */
  emitBatch(fixes: LocationFix[]): Promise<void>;
  /** Drives along `path` without waiting: each fix advances the fake clock by a second. Ends standing still. */
  drive(path: readonly Coordinates[], speedKmh?: number): Promise<void>;
  /** Drives along `path` in real time, one step per `emitNextFix`. An empty path stops the drive. */
  startDrive(path: readonly Coordinates[], speedKmh?: number): void;
  /** Delivers the next step of the drive, or else the current position. The preview calls it every second. */
  emitNextFix(): Promise<void>;
  /** Without a signal, a drive continues but delivers no fixes. */
  setHasSignal(hasSignal: boolean): void;
  isBackgroundRunning(): boolean;
}

export function createFakeLocationProvider(context: FakeContext): FakeLocationProvider {
  const { conditions, clock, appLifecycle, deviceStorage } = context;
  const watchers = createEmitter<LocationFix>();
  const storedPosition = deviceStorage.getItem(POSITION_KEY);
  let position: Coordinates = storedPosition === null ? DEMO_START_POSITION : JSON.parse(storedPosition);
  let backgroundHandler: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let isBackgroundRunning = false;
  let hasSignal = true;
  let isInstantDriveRunning = false;
  let remainingSteps: DriveStep[] = [];
  let previousTime = { clockMs: 0, timestampMs: 0 };

  // On a phone, a permission changes in the system settings, after which the app returns to the foreground.
  conditions.subscribe((state, previous) => {
    if (
      state.locationPermission !== previous.locationPermission ||
      state.microphonePermission !== previous.microphonePermission
    ) {
      appLifecycle.setInForeground(true);
    }
  });

  /** Keeps timestamps distinct while the fake clock is frozen. */
  function createTimestampMs(): number {
    const clockMs = clock.getNow().getTime();
    previousTime = { clockMs, timestampMs: clockMs === previousTime.clockMs ? previousTime.timestampMs + 1 : clockMs };
    return previousTime.timestampMs;
  }

  async function emitBatch(fixes: LocationFix[]): Promise<void> {
    if (isBackgroundRunning) {
      await backgroundHandler?.(fixes);
    }
  }

  async function emitFix(fields: Coordinates & Partial<LocationFix>): Promise<void> {
    const {
      lat,
      lng,
      timestampMs = createTimestampMs(),
      accuracyMeters = 5,
      speedKmh = 0,
      headingDegrees = null,
    } = fields;
    position = { lat, lng };
    deviceStorage.setItem(POSITION_KEY, JSON.stringify(position));
    if (hasSignal && conditions.getState().locationPermission === 'granted') {
      const fix = { lat, lng, timestampMs, accuracyMeters, speedKmh, headingDegrees };
      watchers.emit(fix);
      await emitBatch([fix]);
    }
  }

  return {
    getAccess: async () => conditions.getState().locationPermission,
    async requestAccess() {
      if (conditions.getState().locationPermission === 'undetermined') {
        conditions.setState({ locationPermission: 'granted' });
      }
    },
    watchPosition: async (listener) => watchers.subscribe(listener),
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    async startBackgroundUpdates() {
      if (!appLifecycle.isInForeground()) {
        throw new Error('startBackgroundUpdates requires the app to be in the foreground');
      }
      isBackgroundRunning = true;
    },
    async stopBackgroundUpdates() {
      isBackgroundRunning = false;
    },

    getPosition: () => position,
    emitFix,
    emitBatch,
    async drive(path, speedKmh = DEFAULT_SPEED_KMH) {
      remainingSteps = [];
      isInstantDriveRunning = true;
      for (const step of simulateDrive(path, speedKmh)) {
        clock.advanceTime(FIX_INTERVAL_MS);
        await emitFix(step);
      }
      isInstantDriveRunning = false;
    },
    startDrive(path, speedKmh = DEFAULT_SPEED_KMH) {
      remainingSteps = simulateDrive(path, speedKmh);
    },
    async emitNextFix() {
      if (!isInstantDriveRunning) {
        await emitFix(remainingSteps.shift() ?? position);
      }
    },
    setHasSignal(value) {
      hasSignal = value;
    },
    isBackgroundRunning: () => isBackgroundRunning,
  };
}
