import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { MINUTE_MS } from '@/lib/berlin-time';
import { startShift } from '@/models/shifts/shift-times';

import { toTimestamp } from '../../../../dev/testing/shift-builders';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { startTestApp } from '../../../../dev/testing/test-app';
import { ShiftCalendarScreen } from '../calendar/shift-calendar-screen';
import { ShiftDetailScreen } from '../detail/shift-detail-screen';

const FRIDAY = '2027-01-15';

async function startAppAt(berlinDateTime) {
  const app = await startTestApp();
  await saveWeeklyCalendar(app.services);
  app.fakes.clock.freezeTime(toTimestamp(berlinDateTime));
  return app;
}

/** Renders `element` until it is idle, and returns a mock that is called at each later commit within it. */
async function renderWithProfiler({ fakes, services }, element) {
  const onRender = jest.fn();
  const ProfiledRoute = () => (
    <AppProviders dependencies={fakes} services={services}>
      <Profiler id="screen" onRender={onRender}>
        {element}
      </Profiler>
    </AppProviders>
  );
  renderRouter({ index: ProfiledRoute });
  await screen.findByText('Tauschen');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return onRender.mockClear();
}

/** Advances the clock and the timers, with one fix a minute. */
async function driveForMinutes({ fakes }, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await act(async () => {
      fakes.clock.advanceTime(MINUTE_MS);
      await fakes.locationProvider.emitFix({ lat: 53.5 + minute / 200, lng: 9.9, speedKmh: 33 });
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    });
  }
}

it.each([
  ['the calendar', <ShiftCalendarScreen key="calendar" />],
  ['the shift detail', <ShiftDetailScreen key="detail" shiftId={FRIDAY} />],
])('renders nothing of %s for clock ticks and fixes during a shift', async (_name, element) => {
  const app = await startAppAt(`${FRIDAY} 20:00`);
  await app.services.shifts.editShift(FRIDAY, (shift) => startShift(shift, app.fakes.clock.getNow()));
  const onRender = await renderWithProfiler(app, element);

  await driveForMinutes(app, 5);

  expect(onRender).not.toHaveBeenCalled();
});

it('offers to start the shift once the clock reaches twelve hours before it', async () => {
  const app = await startAppAt(`${FRIDAY} 07:59`);
  await renderWithProfiler(app, <ShiftDetailScreen shiftId={FRIDAY} />);
  expect(screen.queryByText('Dienst beginnen')).toBeNull();

  await driveForMinutes(app, 1);

  expect(screen.getByText('Dienst beginnen')).toBeOnTheScreen();
});

it('moves the calendar to the next month at midnight', async () => {
  const app = await startAppAt('2027-01-31 23:59');
  await renderWithProfiler(app, <ShiftCalendarScreen />);

  await driveForMinutes(app, 1);

  expect(await screen.findByText('Februar 2027')).toBeOnTheScreen();
});
