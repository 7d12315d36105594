import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { offsetCoordinates } from '@/models/maps/coordinates';
import { FIRST_SUSPECT } from '@/models/operations/description';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { advanceTimers, pressControl, renderOperation } from '../../../../dev/testing/operation-screen';

const scene = DEMO_ADDRESSES.hauptstrasse12;

const getClosedKeyboardState = jest.mocked(useKeyboardState).getMockImplementation();
afterEach(() => jest.mocked(useKeyboardState).mockImplementation(getClosedKeyboardState));

it('completes a typed number to a call sign', async () => {
  await renderOperation();
  await pressControl('Fahrzeug hinzufügen');

  fireEvent.changeText(screen.getByLabelText('Funkrufname'), '23/2');
  await pressControl('Peter 23/2 hinzufügen');

  expect(await screen.findByText('Noch kein Auftrag')).toBeOnTheScreen();
});

it('removes the last point of a drawing', async () => {
  await renderOperation();
  await pressControl('Lagekarte', 'tab');
  await pressControl('Absperrung');
  fireEvent(screen.getByTestId('map'), 'mapPress', scene);
  fireEvent(screen.getByTestId('map'), 'mapPress', offsetCoordinates(scene, 30, 0));

  await pressControl('Letzten Punkt entfernen');

  expect(screen.getByText('1 Punkt gesetzt')).toBeOnTheScreen();
});

it('saves typed notes on leaving their tab', async () => {
  const { operations } = await renderOperation();
  await pressControl('Notizen', 'tab');
  fireEvent.changeText(screen.getByLabelText('Aktenzeichen'), '023/1K/0412');

  await pressControl('Kräfte', 'tab');

  await waitFor(() => expect(operations.activeStore.getState().operation.fileRef).toBe('023/1K/0412'));
});

it('shows the consent note before the first recording', async () => {
  const { operations } = await renderOperation();
  await pressControl('Täter', 'tab');

  await pressControl('Sprachnotiz aufnehmen');

  expect(await screen.findByText(/braucht deren Einwilligung/)).toBeOnTheScreen();
  expect(operations.recorder.store.getState().recording).toBeNull();
});

it('disables the record button and explains why when the microphone is denied', async () => {
  const { fakes } = await renderOperation();
  await pressControl('Täter', 'tab');

  await act(async () => fakes.conditions.setState({ microphonePermission: 'denied' }));

  expect(screen.getByRole('button', { name: 'Sprachnotiz aufnehmen' })).toBeDisabled();
  expect(screen.getByText(/Kein Mikrofonzugriff/)).toBeOnTheScreen();
});

it('warns after 30 s without a fix', async () => {
  const { fakes } = await renderOperation();

  fakes.clock.advanceTime(31_000);
  await advanceTimers(1000);

  expect(screen.getByText('Kein GPS-Empfang seit 10:00:00 Uhr.')).toBeOnTheScreen();
});

it('logs the time of stopping when the arrival offer is accepted', async () => {
  const { fakes, operations } = await renderOperation();
  for (const elapsedMs of [20_000, 15_000]) {
    fakes.clock.advanceTime(elapsedMs);
    await act(() => fakes.locationProvider.emitFix(offsetCoordinates(scene, 90, 0)));
  }

  await pressControl('Übernehmen');

  await waitFor(() => expect(operations.activeStore.getState().operation.arrivedAt).toBe('2027-01-10T09:00:20.000Z'));
});

it('offers to undo an automatic arrival', async () => {
  const { fakes } = await renderOperation();
  await act(() => fakes.locationProvider.emitFix(scene));

  await pressControl('Rückgängig');

  expect(await screen.findByRole('button', { name: 'Eingetroffen' })).toBeOnTheScreen();
});

it('offers to undo a tap on the arrival button', async () => {
  const { getRecord } = await renderOperation();
  await pressControl('Eingetroffen');

  await pressControl('Rückgängig');

  await screen.findByRole('button', { name: 'Eingetroffen' });
  expect(await getRecord()).toMatchObject({ operation: { arrivedAt: null }, events: [{ kind: 'arrivalUndone' }] });
});

it('keeps the dialog for another reason open when its keyboard appears', async () => {
  const { operations, id } = await renderOperation();
  await pressControl('Täter', 'tab');
  await pressControl(/Anlass und Tatzeit/);
  await pressControl('Anderer Anlass');
  await screen.findByLabelText('Einsatzanlass');
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true }));

  // The keyboard's mock has no subscription, so a change of the operation renders the screen again.
  await act(() => operations.updateOffence(id, { reason: 'Raub' }));

  expect(screen.queryByText('Eingetroffen', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText('Einsatzanlass')).toBeOnTheScreen();
});

it('saves a running recording when another screen covers the operation', async () => {
  const { operations, id, getRecord } = await renderOperation();
  await act(() => operations.recorder.startRecording(id, FIRST_SUSPECT));

  act(() => router.push('/settings/navigation'));

  await screen.findByText('Aufnahme beendet und gespeichert.');
  expect((await getRecord()).subjects).toHaveLength(1);
});

it('warns before ending discards a typed task', async () => {
  const { operations } = await renderOperation();
  act(() => operations.drafts.setDraft('task:deployment-1', 'Hinterhof'));

  await pressControl('Einsatz beenden');

  expect(await screen.findByText(/Aufträge werden verworfen/)).toBeOnTheScreen();
});

it('replaces the operation when a new one is started', async () => {
  await renderOperation(undefined, `?nextAddress=${encodeURIComponent(JSON.stringify(DEMO_ADDRESSES.steindamm71))}`);

  await pressControl('Beenden und neuen starten');

  expect(await screen.findByText('Steindamm 71')).toBeOnTheScreen();
});

it('deletes the operation after a confirmation', async () => {
  const { getRecord } = await renderOperation();
  await pressControl('Weitere Aktionen');
  await pressControl('Einsatz löschen');

  await pressControl('Endgültig löschen');

  expect(await screen.findByText('Einsatz gelöscht.')).toBeOnTheScreen();
  expect(await getRecord()).toBeNull();
});
