import { DEMO_ADDRESSES } from '../../dev/demo-region/locations';
import {
  expect,
  fillField,
  findText,
  openApp,
  openRoute,
  openTab,
  pressButton,
  setConditions,
  test,
} from '../../e2e/support/app';
import {
  addVehicle,
  driveAlong,
  saveDescription,
  selectChip,
  setRecentCallSigns,
  startOperation,
  tapMap,
} from '../../e2e/support/operations';
import { offsetCoordinates } from '../../src/models/maps/coordinates';
import { captureScreen } from './capture';

const scene = DEMO_ADDRESSES.osterstrasse12;
const RECENT_CALL_SIGNS = ['Peter 23/2', 'Peter 23/3', 'Peter 17/1', 'Peter 24/2', 'Peter 27/1'];

const advanceTime = (page, durationMs) => page.evaluate((ms) => window.preview.fakes.clock.advanceTime(ms), durationMs);

async function openOperation(page, options = {}) {
  await openApp(page, '/more', { frozenTime: '2027-01-10T00:12:00Z', ...options });
  await setRecentCallSigns(page, RECENT_CALL_SIGNS);
  await startOperation(page, scene);
}

test('vehicles', async ({ page }) => {
  await openOperation(page);
  await expect(findText(page, /^Noch keine Kräfte/).first()).toBeVisible();
  await captureScreen(page, 'operations/vehicles-empty');
  await pressButton(page, /Anlass und Tatzeit/);
  await expect(page.getByRole('button', { name: 'Fertig' })).toBeInViewport({ ratio: 1 });
  await selectChip(page, 'Raub');
  await pressButton(page, 'vor 2 Min.');
  await expect(findText(page, /^Raub · Tatzeit/).first()).toBeVisible();
  await captureScreen(page, 'operations/offence');
  await pressButton(page, 'Fertig');
  await pressButton(page, 'Peter 23/2 hinzufügen');
  await pressButton(page, /^Peter 23\/2 Noch/);
  await expect(findText(page, 'Tatort sichern').first()).toBeVisible();
  await captureScreen(page, 'operations/vehicle-tasks');
  await pressButton(page, 'Nahbereichsfahndung');
  await addVehicle(page, 'Peter 23/3');
  await captureScreen(page, 'operations/vehicles', { isMainScreen: true });
  await pressButton(page, 'Fahrzeug hinzufügen');
  await fillField(page, 'Funkrufname', '24');
  await expect(findText(page, 'Peter 24 hinzufügen').first()).toBeVisible();
  await captureScreen(page, 'operations/call-sign');
  await pressButton(page, 'Zurück');
  await expect(findText(page, 'Anfahrt · Raub').first()).toBeVisible();
  await captureScreen(page, 'operations/bar');
});

test('drawing and locations', async ({ page }) => {
  await openOperation(page);
  await openTab(page, 'Lagekarte');
  await expect(findText(page, /^Werkzeug wählen/).first()).toBeVisible();
  await captureScreen(page, 'operations/drawing-empty');
  await pressButton(page, 'Absperrung');
  await tapMap(page, 140, 90);
  await tapMap(page, 250, 100);
  await pressButton(page, 'Fläche schließen');
  await expect(findText(page, /mindestens 3 Punkte/).first()).toBeVisible();
  await captureScreen(page, 'operations/drawing-refused');
  await tapMap(page, 240, 190);
  await tapMap(page, 150, 180);
  await fillField(page, 'Beschriftung', 'Kiosk');
  await pressButton(page, 'Fläche schließen');
  await pressButton(page, 'Sperrlinie');
  await tapMap(page, 70, 70);
  await tapMap(page, 60, 150);
  await pressButton(page, 'Linie speichern');
  await expect(page.getByRole('button', { name: 'Sperrlinie entfernen' })).toBeVisible();
  await captureScreen(page, 'operations/drawing');
  await openTab(page, 'Orte');
  await pressButton(page, 'Weiteren Ort suchen');
  await fillField(page, 'Adresssuche', 'haupt 12');
  await page
    .getByRole('button', { name: /^Hauptstraße 12/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Hauptstraße 12 entfernen' })).toBeVisible();
  await captureScreen(page, 'operations/locations');
});

test('description and notes', async ({ page }) => {
  await openOperation(page);
  await openTab(page, 'Täter');
  await expect(findText(page, 'Bewaffnung').first()).toBeVisible();
  await captureScreen(page, 'operations/description-empty');
  for (const name of ['Messer', 'männlich', '18–25 Jahre', 'zu Fuß', 'Norden']) {
    await selectChip(page, name);
  }
  await pressButton(page, 'Jacke');
  await captureScreen(page, 'operations/description-clothing');
  await pressButton(page, 'schwarze Jacke');
  await saveDescription(page, 'Narbe am Kinn');
  await pressButton(page, 'Sprachnotiz aufnehmen');
  await expect(findText(page, /deren Einwilligung/).first()).toBeVisible();
  await captureScreen(page, 'operations/consent');
  await pressButton(page, 'Verstanden, aufnehmen');
  await expect(page.getByRole('button', { name: 'Aufnahme beenden' })).toBeVisible();
  await advanceTime(page, 12_000);
  await fillField(page, 'Beschreibung', 'Tattoo am Hals');
  await captureScreen(page, 'operations/recording');
  await page.evaluate(() => window.preview.fakes.audioRecorder.interruptRecording());
  await expect(findText(page, 'Aufnahme unterbrochen').first()).toBeVisible();
  await captureScreen(page, 'operations/description', { isMainScreen: true });
  await pressButton(page, 'Fluchtfahrzeug hinzufügen');
  await fillField(page, 'Kennzeichen', 'HH-AB 12');
  await selectChip(page, 'Kombi');
  await pressButton(page, 'Beschreibung speichern');
  await setConditions(page, { microphonePermission: 'denied' });
  await expect(findText(page, /^Kein Mikrofonzugriff/).first()).toBeVisible();
  await captureScreen(page, 'operations/microphone-denied');
  await pressButton(page, 'Durchsage');
  await captureScreen(page, 'operations/radio-message');
  await pressButton(page, 'Schließen');
  await openTab(page, 'Notizen');
  await pressButton(page, 'Festnahme protokollieren');
  await expect(findText(page, 'Ereignisse').first()).toBeVisible();
  await captureScreen(page, 'operations/event');
  await fillField(page, 'Aktenzeichen', '023/1K/0412');
  await fillField(page, 'Notizen', 'Kiosk, Beute ca. 400 € Bargeld.');
  await captureScreen(page, 'operations/notes');
});

test('arrival and end', async ({ page }) => {
  await openOperation(page);
  await page.evaluate(() => window.preview.fakes.locationProvider.setHasSignal(false));
  await advanceTime(page, 60_000);
  await expect(findText(page, /Kein GPS-Empfang/)).toBeVisible();
  await captureScreen(page, 'operations/no-signal');
  await page.evaluate(() => window.preview.fakes.locationProvider.setHasSignal(true));
  await driveAlong(page, [offsetCoordinates(scene, 90, -20)]);
  await advanceTime(page, 15_000);
  await expect(findText(page, /Eingetroffen\?/)).toBeVisible();
  await captureScreen(page, 'operations/arrival-offer');
  await driveAlong(page, [offsetCoordinates(scene, 90, -20), offsetCoordinates(scene, 30, -15)]);
  await expect(findText(page, 'Eintreffen automatisch erkannt.').first()).toBeVisible();
  await captureScreen(page, 'operations/on-scene');
  await pressButton(page, 'Weitere Aktionen');
  await captureScreen(page, 'operations/menu');
  await pressButton(page, 'Einsatz löschen');
  await captureScreen(page, 'operations/delete');
  await pressButton(page, 'Abbrechen');
  await pressButton(page, 'Einsatz beenden');
  await captureScreen(page, 'operations/end');
  await pressButton(page, 'Abbrechen');
  await openRoute(
    page,
    `/operations/active?nextAddress=${encodeURIComponent(JSON.stringify(DEMO_ADDRESSES.steindamm71))}`,
  );
  await expect(findText(page, 'Es läuft bereits ein Einsatz').first()).toBeVisible();
  await captureScreen(page, 'operations/next');
});

test('location denied', async ({ page }) => {
  await openOperation(page, { conditions: { locationPermission: 'denied' } });
  await expect(findText(page, /^Kein Standortzugriff/).first()).toBeVisible();
  await captureScreen(page, 'operations/location-denied', { isMainScreen: true });
});

test('lost recording and failed write', async ({ page }) => {
  await openOperation(page);
  await page.evaluate(() => window.preview.services.operations.recorder.store.setState({ hasLostClip: true }));
  await setConditions(page, { database: 'failing' });
  await expect(findText(page, /^Speichern nicht möglich/)).toBeVisible();
  await captureScreen(page, 'operations/write-failed');
});

test('empty, error and loading', async ({ page }) => {
  await openApp(page, '/operations/active');
  await expect(findText(page, 'Kein laufender Einsatz').first()).toBeVisible();
  await captureScreen(page, 'operations/none');
  await page.evaluate(async (address) => {
    const { services, fakes } = window.preview;
    services.operations.activeStore.subscribe(() => fakes.conditions.setState({ database: 'failing' }));
    await services.operations.startOperation({ address });
  }, scene);
  await expect(findText(page, 'Erneut versuchen').first()).toBeVisible();
  await captureScreen(page, 'operations/error');
  await setConditions(page, { database: 'hanging' });
  await pressButton(page, 'Erneut versuchen');
  await captureScreen(page, 'operations/loading');
});
