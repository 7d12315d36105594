import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/render-app';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { startTestApp } from '../../../../dev/testing/test-app';

async function renderCalendarApp(url) {
  const app = await startTestApp();
  await saveWeeklyCalendar(app.services);
  renderApp(app, url);
  return app;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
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
