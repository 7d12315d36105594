import fc from 'fast-check';

import { advanceLogClock, wasClockSetBack } from '../log-clock';

it('follows a device clock that runs forward', () => {
  expect(advanceLogClock({ lastLoggedMs: 1000, offsetMs: 0 }, 5000)).toEqual({ lastLoggedMs: 5000, offsetMs: 0 });
});

it('keeps measuring elapsed time after the device clock was set back', () => {
  const setBack = advanceLogClock({ lastLoggedMs: 4_000_000, offsetMs: 0 }, 400_000);

  const later = advanceLogClock(setBack, 460_000);

  expect(later.lastLoggedMs - setBack.lastLoggedMs).toBe(60_000);
});

it('returns to the device clock when that is corrected again', () => {
  const setBack = advanceLogClock({ lastLoggedMs: 4_000_000, offsetMs: 0 }, 400_000);

  expect(advanceLogClock(setBack, 4_005_000)).toEqual({ lastLoggedMs: 4_005_000, offsetMs: 0 });
});

it('does not report a small time synchronisation', () => {
  const clock = { lastLoggedMs: 100_000, offsetMs: 0 };

  expect(wasClockSetBack(clock, advanceLogClock(clock, 98_000))).toBe(false);
});

it('increases strictly for any sequence of device times', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e7)), (deviceTimes) => {
      let clock = { lastLoggedMs: 0, offsetMs: 0 };
      for (const deviceTimeMs of deviceTimes) {
        const next = advanceLogClock(clock, deviceTimeMs);
        expect(next.lastLoggedMs).toBeGreaterThan(clock.lastLoggedMs);
        clock = next;
      }
    }),
    { seed: 1 },
  );
});
