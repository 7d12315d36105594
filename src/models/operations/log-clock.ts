/**
 * The source of an operation's logged times. They increase strictly, so that sorting by time gives the order of
 * entry. When the device clock is set back, they continue from the last logged time.
 */
export interface LogClock {
  lastLoggedMs: number;
  /** Logged time minus device time; 0 unless the device clock was set back. */
  offsetMs: number;
}

/** A smaller step back comes from time synchronisation. Logged time then waits for the device clock to catch up. */
const MIN_SETBACK_MS = 5000;

export function advanceLogClock({ lastLoggedMs, offsetMs }: LogClock, deviceTimeMs: number): LogClock {
  if (deviceTimeMs > lastLoggedMs) {
    return { lastLoggedMs: deviceTimeMs, offsetMs: 0 };
  }
  const loggedMs = Math.max(deviceTimeMs + offsetMs, lastLoggedMs + 1);
  const setbackMs = loggedMs - (deviceTimeMs + offsetMs);
  return { lastLoggedMs: loggedMs, offsetMs: setbackMs < MIN_SETBACK_MS ? offsetMs : offsetMs + setbackMs };
}

export function wasClockSetBack(previous: LogClock, current: LogClock): boolean {
  return current.offsetMs > previous.offsetMs;
}
