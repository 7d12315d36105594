import type { Clock } from '@/api/device';
import { type Instant, toEpochMs } from '@/lib/berlin-time';

import type { ConditionStore } from './conditions';

export interface FakeClock extends Clock {
  /** Sets the time, which then runs on. */
  setTime(instant: Instant): void;
  /** Sets the time and stops it there. */
  freezeTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(conditions: ConditionStore): FakeClock {
  return {
    getNow() {
      const { frozenTimeMs, clockOffsetMs } = conditions.getState();
      return new Date(frozenTimeMs ?? Date.now() + clockOffsetMs);
    },
    setTime: (instant) => conditions.setState({ frozenTimeMs: null, clockOffsetMs: toEpochMs(instant) - Date.now() }),
    freezeTime: (instant) => conditions.setState({ frozenTimeMs: toEpochMs(instant) }),
    advanceTime: (durationMs) =>
      conditions.setState(({ frozenTimeMs, clockOffsetMs }) =>
        frozenTimeMs === null
          ? { clockOffsetMs: clockOffsetMs + durationMs }
          : { frozenTimeMs: frozenTimeMs + durationMs },
      ),
  };
}
