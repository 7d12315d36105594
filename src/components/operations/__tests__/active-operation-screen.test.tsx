import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { renderApp } from '../../../../dev/testing/render-app';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';

const scene = DEMO_ADDRESSES.hauptstrasse12;

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

async function renderOperation(query = '') {
  const app = await startTestOperation();
  renderApp(app, `/operations/active${query}`);
  await screen.findByRole('tab', { name: 'Kräfte' });
  return app;
}

it('completes a typed number to a call sign', async () => {
  await renderOperation();
  await press('Fahrzeug hinzufügen');

  fireEvent.changeText(screen.getByLabelText('Funkrufname'), '23/2');
  await press('Peter 23/2 hinzufügen');

  expect(await screen.findByText('Noch kein Auftrag')).toBeOnTheScreen();
});

it('removes the last point of a drawing', async () => {
  await renderOperation();
  await press('Lagekarte', 'tab');
  await press('Absperrung');
  fireEvent(screen.getByTestId('map'), 'mapPress', scene);
  fireEvent(screen.getByTestId('map'), 'mapPress', offsetCoordinates(scene, 30, 0));

  await press('Letzten Punkt entfernen');

  expect(screen.getByText('1 Punkt gesetzt')).toBeOnTheScreen();
});

it('saves typed notes on leaving their tab', async () => {
  const { operations } = await renderOperation();
  await press('Notizen', 'tab');
  fireEvent.changeText(screen.getByLabelText('Aktenzeichen'), '023/1K/0412');

  await press('Kräfte', 'tab');

  await waitFor(() => expect(operations.activeStore.getState().operation.fileRef).toBe('023/1K/0412'));
});

it('shows the consent note before the first recording', async () => {
  const { operations } = await renderOperation();
  await press('Täter', 'tab');

  await press('Sprachnotiz aufnehmen');

  expect(await screen.findByText(/braucht deren Einwilligung/)).toBeOnTheScreen();
  expect(operations.recorder.store.getState().recording).toBeNull();
});

it('disables the record button and explains why when the microphone is denied', async () => {
  const { fakes } = await renderOperation();
  await press('Täter', 'tab');

  await act(async () => fakes.conditions.setState({ microphonePermission: 'denied' }));

  expect(screen.getByRole('button', { name: 'Sprachnotiz aufnehmen' })).toBeDisabled();
  expect(screen.getByText(/Kein Mikrofonzugriff/)).toBeOnTheScreen();
});

it('warns after 30 s without a fix', async () => {
  const { fakes } = await renderOperation();

  fakes.clock.advanceTime(31_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Kein GPS-Empfang seit 10:00:00 Uhr.')).toBeOnTheScreen();
});

it('logs the time of stopping when the arrival offer is accepted', async () => {
  const { fakes, operations } = await renderOperation();
  for (const elapsedMs of [20_000, 15_000]) {
    fakes.clock.advanceTime(elapsedMs);
    await act(() => fakes.locationProvider.emitFix(offsetCoordinates(scene, 90, 0)));
  }

  await press('Übernehmen');

  await waitFor(() => expect(operations.activeStore.getState().operation.arrivedAt).toBe('2027-01-10T09:00:20.000Z'));
});

it('offers to undo an automatic arrival', async () => {
  const { fakes } = await renderOperation();
  await act(() => fakes.locationProvider.emitFix(scene));

  await press('Rückgängig');

  expect(await screen.findByRole('button', { name: 'Eingetroffen' })).toBeOnTheScreen();
});

it('replaces the operation when a new one is started', async () => {
  await renderOperation(`?nextAddress=${encodeURIComponent(JSON.stringify(DEMO_ADDRESSES.steindamm71))}`);

  await press('Beenden und neuen starten');

  expect(await screen.findByText('Steindamm 71')).toBeOnTheScreen();
});

it('deletes the operation after a confirmation', async () => {
  const { getRecord } = await renderOperation();
  await press('Weitere Aktionen');
  await press('Einsatz löschen');

  await press('Endgültig löschen');

  expect(await screen.findByText('Einsatz gelöscht.')).toBeOnTheScreen();
  expect(await getRecord()).toBeNull();
});

it('removes only one drawing on a double tap', async () => {
  const app = await startTestOperation();
  for (const label of ['Nord', 'Süd']) {
    await app.operations.addShape(app.id, { kind: 'staging', points: [scene], label });
  }
  renderApp(app, '/operations/active');
  await press('Lagekarte', 'tab');

  await press('Bereitstellung Süd entfernen');
  await press('Bereitstellung Nord entfernen');

  await screen.findByText(/entfernt\./);
  expect((await app.getRecord()).shapes).toMatchObject([{ label: 'Nord' }]);
});
