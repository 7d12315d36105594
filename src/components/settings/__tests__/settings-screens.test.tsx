import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/berlin-time';

import { runPaperworkFlow } from '../../../../dev/testing/paperwork-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { createFakes, restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

async function renderWithConditions(url, conditions) {
  const fakes = createFakes();
  fakes.conditions.setState(conditions);
  const app = await startTestApp(fakes);
  renderApp(app, url);
  return app;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const areColorsLocked = (app) => app.services.settings.purchases.store.getState().areColorsLocked;

describe('purchases', () => {
  it('frees all colours when the store offers nothing', async () => {
    const app = await renderWithConditions('/settings/purchases', { billing: 'unavailable' });

    await screen.findByText('Keine Käufe verfügbar');

    expect(areColorsLocked(app)).toBe(false);
  });

  it('unlocks the colours with a purchase', async () => {
    const app = await renderWithConditions('/settings/purchases', { billing: 'grants' });

    await pressButton('Für 4,99 € kaufen');
    await screen.findByText('Gekauft');

    expect(areColorsLocked(app)).toBe(false);
  });

  it('leaves the product inactive after a refusal', async () => {
    const app = await renderWithConditions('/settings/purchases', { billing: 'refuses' });

    await pressButton('Für 4,99 € kaufen');
    await screen.findByText('Der Kauf wurde nicht abgeschlossen.');

    expect(areColorsLocked(app)).toBe(true);
  });

  it('shows a pending purchase', async () => {
    await renderWithConditions('/settings/purchases', { billing: 'pending' });

    await pressButton('Für 4,99 € kaufen');

    expect(await screen.findByText(/noch nicht bestätigt/)).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    const app = await renderWithConditions('/settings/purchases', { billing: 'grants' });
    await app.fakes.billing.purchaseProduct('supporter');

    await pressButton('Käufe wiederherstellen');

    expect(await screen.findByText('Kauf wiederhergestellt.')).toBeOnTheScreen();
  });

  it('names an unreachable store', async () => {
    await renderWithConditions('/settings/purchases', { billing: 'grants', network: 'offline' });

    expect(await screen.findByText(/Store ist nicht erreichbar/)).toBeOnTheScreen();
  });
});

it('shows a denied permission', async () => {
  await renderWithConditions('/more', { locationPermission: 'denied' });

  expect(await screen.findByText('Standort: Verweigert')).toBeOnTheScreen();
});

it('names Mapbox and its billing event on the privacy screen', async () => {
  await renderWithConditions('/settings/privacy', {});

  expect(await screen.findByText(/meldet Mapbox ihre Nutzung/)).toBeOnTheScreen();
});

it('lets the user skip the first run', async () => {
  const app = await startTestApp();
  app.services.settings.firstRun.setState({ isComplete: false });
  renderApp(app);

  await pressButton('Überspringen');

  expect(await screen.findByRole('tab', { name: 'Karte' })).toBeOnTheScreen();
});

it('deletes expired personal data after confirmation', async () => {
  const app = await startTestApp();
  const operationId = await runPaperworkFlow(app);
  app.services.settings.personalData.preferences.setState({ retentionMonths: 1 });
  app.fakes.clock.advanceTime(40 * DAY_MS);
  renderApp(app, '/more');

  await pressButton('Personendaten löschen');
  await screen.findByText('Personendaten gelöscht.');

  expect(await app.services.documents.listStatements(operationId)).toEqual([]);
});

it('does not delete all data without the confirmation word', async () => {
  await renderWithConditions('/settings/storage', {});

  await pressButton('Alle Daten löschen');
  await pressButton('Endgültig löschen');

  expect(await screen.findByText('Bitte das Wort LÖSCHEN eingeben.')).toBeOnTheScreen();
});

it('shows the recovery screen when the key is missing', async () => {
  const app = await startTestApp();
  await app.fakes.keyStore.deleteKey();

  renderApp(await restartTestApp(app));

  expect(await screen.findByText('Der Schlüssel zu den Daten fehlt')).toBeOnTheScreen();
});

it('keeps the other tabs working when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await startTestApp();
  Object.defineProperty(app.services.settings, 'listPermissions', {
    get: () => {
      throw new Error('render failure');
    },
  });
  renderApp(app, '/more');
  await screen.findByText('Das hat nicht geklappt');

  fireEvent.press(screen.getByRole('tab', { name: 'Einsätze' }));

  expect(await screen.findByRole('tab', { name: 'Einsätze', selected: true })).toBeOnTheScreen();
});
