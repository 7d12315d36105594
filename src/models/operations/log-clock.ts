/**
 * The source of an operation's logged times. They increase strictly, so that sorting by time gives the order of
 * entry. When the device clock is set back, they continue from the last logged time.
 */
export interface LogClock {
  lastLoggedMs: number;
  /** Logged time minus device time; 0 unless the device clock is behind `lastLoggedMs`. */
  offsetMs: number;
}

export function advanceLogClock(clock: LogClock, deviceTimeMs: number): LogClock {
  if (deviceTimeMs > clock.lastLoggedMs) {
    return { lastLoggedMs: deviceTimeMs, offsetMs: 0 };
  }
  const loggedMs = Math.max(deviceTimeMs + clock.offsetMs, clock.lastLoggedMs + 1);
  return { lastLoggedMs: loggedMs, offsetMs: loggedMs - deviceTimeMs };
}

/** Smaller corrections come from network time synchronisation and are not logged. */
const MIN_LOGGED_SETBACK_MS = 30_000;

export function wasClockSetBack(previous: LogClock, current: LogClock): boolean {
  return current.offsetMs - previous.offsetMs >= MIN_LOGGED_SETBACK_MS;
}
