import type { Page } from '@playwright/test';

import { expect, fillField, findText, freezeTime, openApp, openTab, pressButton, test } from '../../e2e/support/app';
import { moveTo } from '../../e2e/support/maps';
import { driveRoute, getGuidancePanel, getRoute } from '../../e2e/support/navigation';
import {
  addVehicle,
  endOperation,
  findLogEntries,
  saveDescription,
  selectChip,
  tapMap,
} from '../../e2e/support/operations';
import { removeAllPacks } from '../../e2e/support/packs';
import { chooseState, createPattern } from '../../e2e/support/shifts';
import { captureScreen } from './capture';
import { buildReferencePack } from './reference-pack';

const STATION = { lat: 53.5803, lng: 9.9538 };
const FIX_INTERVAL_SECONDS = 20;
const DRIVE_SPEED_KMH = 50;

const captureStep = (page: Page, name: string) => captureScreen(page, `night-search/${name}`);

/** Advances the clock while the phone stands still and keeps receiving fixes. */
async function advanceSeconds(page: Page, seconds: number) {
  await page.evaluate(
    async ([totalSeconds, intervalSeconds]) => {
      const { clock, locationProvider } = window.preview.fakes;
      for (let elapsedSeconds = 0; elapsedSeconds < totalSeconds; elapsedSeconds += intervalSeconds) {
        clock.advanceTime(intervalSeconds * 1000);
        await locationProvider.emitNextFix();
      }
    },
    [seconds, FIX_INTERVAL_SECONDS],
  );
}

async function chooseAddress(page: Page, query: string, label: string) {
  await fillField(page, 'Adresssuche', query);
  await page.getByRole('button', { name: label }).first().click();
}

async function setUpApp(page: Page) {
  const packPath = buildReferencePack('Eimsbüttel', 'hamburg-eimsbuettel-2023.osm.pbf', {
    gtfs: 'transit/hvv-gtfs-2020.zip',
  });
  await openApp(page, '/', {
    showsFirstRun: true,
    frozenTime: '2020-06-12T19:52:00+02:00',
    conditions: { locationPermission: 'undetermined', microphonePermission: 'undetermined', network: 'offline' },
  });
  await removeAllPacks(page);
  await pressButton(page, 'Weiter');
  await pressButton(page, /^Standort erlauben/);
  await pressButton(page, /^Offline-Region wählen/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Aus Datei importieren');
  await (await fileChooser).setFiles(packPath);
  await expect(findText(page, 'Eimsbüttel ist offline verfügbar.')).toBeVisible();
  await pressButton(page, 'Zurück');
  await chooseState(page, 'Hamburg');
  await captureStep(page, '01-first-run');
  await pressButton(page, 'Los geht’s');
  await moveTo(page, STATION);
}

async function startShift(page: Page) {
  await openTab(page, 'Dienstplan');
  await createPattern(page, '2020-06-12', ['Nachtdienst', 'Frei', 'Frei']);
  await openTab(page, 'Karte');
  await freezeTime(page, '2020-06-12T20:00:00+02:00');
  await pressButton(page, 'Dienst beginnen');
  await expect(findText(page, 'Nachtdienst · bis 06:00').first()).toBeVisible();
  await captureStep(page, '02-shift');
}

async function takeRadioCall(page: Page) {
  await freezeTime(page, '2020-06-12T23:49:00+02:00');
  await moveTo(page, STATION);
  await pressButton(page, 'Einsatz starten');
  await fillField(page, 'Adresssuche', 'osterstr 92 kiosk');
  const result = page.getByRole('button', { name: /^Osterstraße 92/ }).first();
  await expect(result).toBeVisible();
  await captureStep(page, '03-address-search');
  await result.click();
  await expect(getGuidancePanel(page).getByLabel(/^Ankunft/)).toBeVisible();
  await pressButton(page, /Anlass und Tatzeit/);
  await selectChip(page, 'Raub');
  await pressButton(page, 'vor 2 Min.');
  await pressButton(page, 'Fertig');
  await expect(findText(page, 'Raub · Tatzeit 23:47')).toBeVisible();
  await captureStep(page, '04-guidance');
}

async function describeSuspect(page: Page) {
  await driveRoute(page, (await getRoute(page)).distanceMeters / 2, DRIVE_SPEED_KMH);
  await openTab(page, 'Täter');
  for (const name of ['Messer', 'männlich', '18–25 Jahre', 'zu Fuß', 'Süden']) {
    await selectChip(page, name);
  }
  await pressButton(page, 'Jacke');
  await pressButton(page, 'schwarze Jacke');
  await saveDescription(page, 'Beute: Bargeld in roter Tüte');
  await captureStep(page, '05-description');
}

async function deployVehicles(page: Page) {
  await openTab(page, 'Kräfte');
  for (const callSign of ['Peter 23/2', 'Peter 23/3', 'Peter 17/1', 'Peter 27/4']) {
    await addVehicle(page, callSign);
  }
  await advanceSeconds(page, 20);
  await pressButton(page, /^Peter 23\/2 Noch/);
  await pressButton(page, 'Nahbereichsfahndung');
  await expect(page.getByRole('button', { name: /^Peter 23\/2 Nahbereich/ })).toBeVisible();
  await captureStep(page, '06-vehicles');
}

async function divideSearchArea(page: Page) {
  await pressButton(page, 'Fahndung öffnen');
  await page.getByRole('radio', { name: 'Zu Fuß' }).click();
  await expect(findText(page, /^Schätzung: bis/)).toBeVisible();
  await captureStep(page, '07-radius');
  await pressButton(page, 'Auf 4 Fahrzeuge aufteilen');
  await pressButton(page, 'Alle zuweisen');
  await expect(page.getByRole('button', { name: /^Abschnitt .*Besetzt/ })).toHaveCount(4);
  await captureStep(page, '08-sectors');
  await pressButton(page, /^Flucht mit Bus und Bahn/);
  await expect(findText(page, 'U2').first()).toBeVisible();
  await captureStep(page, '09-departures');
  await pressButton(page, 'Zurück');
}

async function secureScene(page: Page) {
  await driveRoute(page, Infinity, DRIVE_SPEED_KMH);
  await expect(getGuidancePanel(page)).toContainText('Am Einsatzort');
  await captureStep(page, '10-arrival');
  await advanceSeconds(page, 80);
  await pressButton(page, 'Zurück zur Lagekarte');
  await pressButton(page, 'Absperrung');
  for (const [x, y] of [
    [160, 120],
    [235, 130],
    [230, 195],
    [155, 185],
  ]) {
    await tapMap(page, x, y);
  }
  await fillField(page, 'Beschriftung', 'Kiosk');
  await pressButton(page, 'Fläche schließen');
  await expect(page.getByRole('button', { name: 'Absperrung Kiosk entfernen' })).toBeVisible();
  await captureStep(page, '11-cordon');
}

async function correctDescription(page: Page) {
  await openTab(page, 'Täter');
  await selectChip(page, 'schwarze Jacke');
  await pressButton(page, 'Kapuzenpullover');
  await pressButton(page, 'grauer Kapuzenpullover');
  await pressButton(page, 'Sprachnotiz aufnehmen');
  await pressButton(page, 'Verstanden, aufnehmen');
  await expect(page.getByRole('button', { name: 'Aufnahme beenden' })).toBeVisible();
  await advanceSeconds(page, 40);
  await pressButton(page, 'Aufnahme beenden');
  await expect(findText(page, /^Stand 2/)).toBeVisible();
  await captureStep(page, '12-changed-description');
  await pressButton(page, 'Durchsage');
  await expect(findText(page, 'Gilt nicht mehr: schwarze Jacke')).toBeVisible();
  await captureStep(page, '13-radio-message');
  await pressButton(page, 'Schließen');
}

async function followSighting(page: Page) {
  await advanceSeconds(page, 120);
  await openTab(page, 'Lagekarte');
  await pressButton(page, 'Fahndung');
  await pressButton(page, 'Sichtung erfassen');
  await chooseAddress(page, 'emilienstr/tornquiststr', 'Tornquiststraße');
  await selectChip(page, 'vor 1 Min.');
  await page.getByRole('radio', { name: 'Südost', exact: true }).click();
  await pressButton(page, 'Sichtung speichern');
  await expect(findText(page, /^Ab Sichtung/)).toBeVisible();
  await captureStep(page, '14-sighting');

  await openTab(page, 'Orte');
  await pressButton(page, 'Weiteren Ort suchen');
  await chooseAddress(page, 'tornquist 37', 'Tornquiststraße 37');
  await expect(page.getByRole('button', { name: 'Tornquiststraße 37 entfernen' })).toBeVisible();
  await captureStep(page, '15-further-location');
  await openTab(page, 'Kräfte');
  await pressButton(page, /^Peter 17\/1 /);
  await pressButton(page, 'Anfahrt Tornquiststraße 37');
}

async function endAfterMidnight(page: Page) {
  await advanceSeconds(page, 420);
  await openTab(page, 'Notizen');
  await pressButton(page, 'Festnahme protokollieren');
  await fillField(page, 'Aktenzeichen', '023/1K/0412/2020');
  await fillField(page, 'Notizen', 'Täter im Hinterhof Tornquiststraße 37 gestellt, Beute sichergestellt.');
  await expect(findText(page, 'Ereignisse')).toBeVisible();
  await captureStep(page, '16-notes');
  await advanceSeconds(page, 300);
  await endOperation(page);
  await expect(findLogEntries(page, 'Festnahme')).toHaveText(/00:0\d:\d\d/);
  await captureStep(page, '17-log');
  for (const [index, text] of ['Absperrung', 'Festnahme'].entries()) {
    await findLogEntries(page, text).first().scrollIntoViewIfNeeded();
    await captureStep(page, `18-timeline-${index + 1}`);
  }
  await pressButton(page, 'Zurück');
}

async function endShift(page: Page) {
  await freezeTime(page, '2020-06-13T06:10:00+02:00');
  await findText(page, /1 Einsatz/).click();
  await pressButton(page, 'Dienst beenden');
  await expect(page.getByRole('button', { name: 'Dienst beenden' })).toBeHidden();
  await expect(page.getByRole('button', { name: /Osterstraße 92.* 23:49/ })).toBeVisible();
  await captureStep(page, '19-shift-summary');
}

const STEPS = [
  setUpApp,
  startShift,
  takeRadioCall,
  describeSuspect,
  deployVehicles,
  divideSearchArea,
  secureScene,
  correctDescription,
  followSighting,
  endAfterMidnight,
  endShift,
];

test('a night shift with a search in Eimsbüttel, offline from the first launch', async ({ page }) => {
  test.slow();
  for (const runStep of STEPS) {
    await test.step(runStep.name, () => runStep(page));
  }
});
