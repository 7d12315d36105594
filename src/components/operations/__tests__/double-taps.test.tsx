import { fireEvent, screen } from 'expo-router/testing-library';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { advanceTimers, pressControl, renderOperation } from '../../../../dev/testing/operation-screen';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';
import { TEST_START_TIME } from '../../../../dev/testing/test-app';

const DOUBLE_TAP_PAUSE_MS = 150;

const scene = DEMO_ADDRESSES.hauptstrasse12;

/** Presses a button twice before its write has finished. */
async function pressTwice(name) {
  await pressControl(name);
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(1000);
}

/** Presses a button, and then the one that has taken its position. */
async function pressThrough(firstName, secondName) {
  await pressControl(firstName);
  await advanceTimers(DOUBLE_TAP_PAUSE_MS);
  fireEvent.press(await screen.findByRole('button', { name: secondName }));
  await advanceTimers(1000);
}

async function renderWithVehicle() {
  const app = await startTestOperation();
  await app.operations.addVehicle(app.id, 'Peter 23/2');
  return renderOperation(app);
}

describe('a repeated tap', () => {
  it('assigns a task once', async () => {
    const { getRecord } = await renderWithVehicle();
    await pressControl(/^Peter 23\/2/);

    await pressTwice('Tatort sichern');

    expect((await getRecord()).vehicles[0].tasks).toHaveLength(1);
  });

  it('saves a drawing once', async () => {
    const app = await startTestOperation();
    app.operations.drafts.setDraft('tab', 'drawing');
    app.operations.drafts.setDraft('shape', { kind: 'staging', points: [scene], label: '' });
    await renderOperation(app);

    await pressTwice('Position speichern');

    expect((await app.getRecord()).shapes).toHaveLength(1);
  });

  it('saves a sighting once', async () => {
    const app = await startTestOperation();
    await app.services.addresses.addRecentLocation(DEMO_ADDRESSES.steindamm71);
    await renderOperation(app);
    await pressControl('Fahndung öffnen');
    await pressControl('Sichtung erfassen');
    await pressControl(/^Steindamm 71(?!.*entfernen)/);

    await pressTwice('Sichtung speichern');

    expect((await app.services.navigation.getSearchLog(app.id)).sightings).toHaveLength(1);
  });

  it('divides the search area once', async () => {
    const { services, id } = await renderWithVehicle();
    await pressControl('Fahndung öffnen');

    await pressTwice('Abschnitt für 1 Fahrzeug bilden');

    expect((await services.navigation.getSearchLog(id)).sectors).toHaveLength(1);
  });

  it('starts the next operation once', async () => {
    const query = `?nextAddress=${encodeURIComponent(JSON.stringify(DEMO_ADDRESSES.steindamm71))}`;
    const { operations } = await renderOperation(undefined, query);

    await pressTwice('Beenden und neuen starten');

    expect(await operations.findOperationsBetween(TEST_START_TIME, '2028-01-01T00:00:00.000Z')).toHaveLength(2);
  });
});

describe('the second half of a double tap', () => {
  it('assigns no task to the vehicle that the first one opened', async () => {
    const { getRecord } = await renderWithVehicle();

    await pressThrough(/^Peter 23\/2/, 'Tatort sichern');

    expect((await getRecord()).vehicles[0].tasks).toEqual([]);
  });

  it('does not assign the sectors that the first one created', async () => {
    const { getRecord } = await renderWithVehicle();
    await pressControl('Fahndung öffnen');

    await pressThrough('Abschnitt für 1 Fahrzeug bilden', 'Alle zuweisen');

    expect((await getRecord()).vehicles[0].tasks).toEqual([]);
  });

  it('does not stop the recording that the first one started', async () => {
    const app = await startTestOperation();
    app.operations.preferences.setState({ hasSeenConsentNote: true });
    app.operations.drafts.setDraft('tab', 'description');
    await renderOperation(app);

    await pressThrough('Sprachnotiz aufnehmen', 'Aufnahme beenden');

    expect(app.operations.recorder.store.getState().recording).not.toBeNull();
  });

  it('does not remove a second drawing', async () => {
    const app = await startTestOperation();
    for (const label of ['Nord', 'Süd']) {
      await app.operations.addShape(app.id, { kind: 'staging', points: [scene], label });
    }
    app.operations.drafts.setDraft('tab', 'drawing');
    await renderOperation(app);

    await pressThrough('Bereitstellung Süd entfernen', 'Bereitstellung Nord entfernen');

    expect((await app.getRecord()).shapes).toMatchObject([{ label: 'Nord' }]);
  });

  it('does not remove a second sighting', async () => {
    const app = await startTestOperation();
    const { navigation } = app.services;
    for (const label of ['Nord', 'Süd']) {
      await navigation.addSighting(app.id, { ...scene, label, seenAt: TEST_START_TIME, headingDegrees: null });
    }
    await renderOperation(app);
    await pressControl('Fahndung öffnen');

    await pressThrough('Sichtung Süd entfernen', 'Sichtung Nord entfernen');

    expect((await navigation.getSearchLog(app.id)).sightings).toMatchObject([{ label: 'Nord' }]);
  });
});
