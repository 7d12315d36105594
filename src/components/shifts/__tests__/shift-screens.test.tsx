import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { t } from '@/lib/i18n';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton } from '../../../../dev/testing/screen-actions';
import { toTimestamp } from '../../../../dev/testing/shift-builders';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { startTestApp } from '../../../../dev/testing/test-app';

async function renderCalendarApp(url, berlinDateTime = '2027-01-10 10:00') {
  const app = await startTestApp();
  await saveWeeklyCalendar(app.services);
  app.fakes.clock.freezeTime(toTimestamp(berlinDateTime));
  renderApp(app, url);
  return app;
}

/** Presses a button several times before the screen can update. */
async function pressRepeatedly(name, pressCount = 2) {
  const button = await screen.findByRole('button', { name });
  await act(async () => Array.from({ length: pressCount }, () => fireEvent.press(button)));
}

it('restores the shift when a day off is undone', async () => {
  await renderCalendarApp('/shifts');
  await pressButton('Di., 12.01.2027: Frühdienst');
  await pressButton('Frei');
  await screen.findByText('Laut Rhythmus: Frühdienst');

  await pressButton('Rückgängig');

  expect(await screen.findByRole('heading', { name: 'Frühdienst' })).toBeOnTheScreen();
});

it('saves a partner chosen from recent entries', async () => {
  const app = await startTestApp();
  await saveWeeklyCalendar(app.services);
  await app.services.shifts.editShift('2027-01-05', () => ({ partner: 'POM Jansen' }));
  renderApp(app, '/shifts/2027-01-12');

  await pressButton('POM Jansen');

  await waitFor(async () =>
    expect((await app.services.shifts.getShiftDetail('2027-01-12')).shift.partner).toBe('POM Jansen'),
  );
});

it('explains an ambiguous rate beside its field', async () => {
  await renderCalendarApp('/settings/allowances');
  fireEvent.changeText(await screen.findByLabelText('Sonntag'), '1.500');

  await pressButton('Sätze bestätigen');

  expect(await screen.findByText(/höchstens zwei Nachkommastellen/)).toBeOnTheScreen();
});

it('keeps typed rates while the user looks at another scheme', async () => {
  await renderCalendarApp('/settings/allowances');
  fireEvent.changeText(await screen.findByLabelText('Nacht (20–6 Uhr)'), '1,75');

  fireEvent.press(screen.getByRole('radio', { name: /Bund/ }));
  await screen.findByDisplayValue('2,97');
  fireEvent.press(screen.getByRole('radio', { name: /Additiv/ }));

  expect(await screen.findByDisplayValue('1,75')).toBeOnTheScreen();
});

it('asks before an edited pattern is discarded', async () => {
  await renderCalendarApp('/shifts');
  await pressButton('Rhythmus bearbeiten');
  await pressButton('Leeren');

  await pressButton('Zurück');

  expect(await screen.findByText('Änderungen verwerfen?')).toBeOnTheScreen();
});

it("names next month's first shift on a day off at the end of a month", async () => {
  await renderCalendarApp('/shifts', '2027-01-31 10:00');

  expect(await screen.findByText('Nächster Dienst: Frühdienst am Di., 02.02.2027')).toBeOnTheScreen();
});

it('keeps the shift and shows the cause when a day off cannot be stored', async () => {
  const { fakes } = await renderCalendarApp('/shifts/2027-01-12');
  await screen.findByRole('heading', { name: 'Frühdienst' });
  fakes.conditions.setState({ database: 'failing' });

  await pressButton('Frei');

  expect(await screen.findByText(t('common.errors.unexpected'))).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Frühdienst' })).toBeOnTheScreen();
});

it('shows the distance of an ended operation on the banner', async () => {
  const { fakes, services } = await renderCalendarApp('/', '2027-01-12 06:00');
  await pressButton('Dienst beginnen');
  await screen.findByText('0 Einsätze');
  await act(async () => {
    await services.operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });
    router.navigate('/operations/active');
    await fakes.locationProvider.drive(
      [
        { lat: 53.5, lng: 9.9 },
        { lat: 53.5045, lng: 9.9 },
      ],
      200,
    );
  });

  await pressButton('Einsatz beenden');
  await screen.findByRole('button', { name: 'Abbrechen' });
  await pressButton('Einsatz beenden');
  await pressButton('Zurück');

  expect(await screen.findByText(/^1 Einsatz · 500.m$/)).toBeOnTheScreen();
});

describe('rapid taps', () => {
  it('counts every tap on a counter', async () => {
    await renderCalendarApp('/shifts/2027-01-12');

    await pressRepeatedly('Aktenzeichen erhöhen', 5);

    expect(await screen.findByLabelText('Aktenzeichen: 5')).toBeOnTheScreen();
  });

  it('adds overtime once', async () => {
    const { services } = await renderCalendarApp('/shifts/2027-01-12');
    await pressButton('Mehrarbeit');

    await pressRepeatedly(/^\+30/);

    await screen.findByText('Mehrarbeit eingetragen');
    expect((await services.shifts.getShiftDetail('2027-01-12')).shift.manualOvertimeMinutes).toBe(30);
  });

  it('adds one extra shift', async () => {
    const { services } = await renderCalendarApp('/shifts/2027-01-12');
    await pressButton('Zusatzdienst');

    await pressRepeatedly(/^Spätdienst/);

    await screen.findByRole('heading', { name: 'Spätdienst' });
    expect((await services.shifts.getShiftDetail('2027-01-12')).day.shifts).toHaveLength(2);
  });

  it('opens a day once', async () => {
    await renderCalendarApp('/shifts');

    await pressRepeatedly('Di., 12.01.2027: Frühdienst');
    await pressButton('Zurück');

    expect(screen).toHavePathname('/shifts');
  });

  it('does not end the shift that the first tap started', async () => {
    const { services } = await renderCalendarApp('/shifts/2027-01-12', '2027-01-12 06:00');

    await pressButton('Dienst beginnen');
    await pressButton('Dienst beenden');

    expect((await services.shifts.getShiftDetail('2027-01-12')).shift.actualEnd).toBeNull();
  });

  it('does not remove the counter that moves up', async () => {
    const app = await startTestApp();
    await app.services.shifts.addCounter('Kontrollen');
    await app.services.shifts.addCounter('Verwarnungen');
    renderApp(app, '/shifts/counters');

    await pressButton('Kontrollen entfernen');
    await pressButton('Verwarnungen entfernen');

    expect(await app.services.shifts.getCounterNames()).toEqual(['Verwarnungen']);
  });
});
