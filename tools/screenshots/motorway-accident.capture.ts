import type { Page } from '@playwright/test';

import { type DriveStep, simulateDrive } from '../../dev/fakes/operations/simulate-drive';
import { findResults, typeQuery } from '../../e2e/support/addresses';
import { expect, fillField, findText, openApp, openTab, pressButton, test } from '../../e2e/support/app';
import { drawSignature } from '../../e2e/support/documents';
import { moveTo } from '../../e2e/support/maps';
import { getGuidancePanel, getRoute } from '../../e2e/support/navigation';
import { addVehicle, endOperation, selectChip, tapMap } from '../../e2e/support/operations';
import { removeAllPacks } from '../../e2e/support/packs';
import { captureScreen } from './capture';
import { savePdf } from './pdf';
import { buildReferencePack } from './reference-pack';

const PATROL_POSITION = { lat: 49.4107, lng: 8.6622 };
const PROFILE = {
  Amtsbezeichnung: 'PHM',
  Name: 'Jonas Keller',
  Dienstnummer: 'BW 204711',
  Dienststelle: 'Verkehrsdienst Heidelberg',
  Telefon: '06221 174-0000',
  'E-Mail': 'jonas.keller@polizei.example',
};
const WITNESS = {
  Name: 'Wiśniewska',
  Vornamen: 'Małgorzata',
  Geburtsdatum: '14.7.79',
  Beruf: 'Berufskraftfahrerin',
  Anschrift: 'ul. Piotrkowska 12, 90-001 Łódź, Polen',
  Aussage: `Ich fuhr mit meinem Sattelzug auf dem rechten Fahrstreifen in Richtung Karlsruhe, etwa 80 km/h. Vor mir staute sich der Verkehr, deshalb schaltete ich das Warnblinklicht ein.

Links überholte mich ein blauer Kombi. Er fuhr sehr dicht hinter einem weißen Transporter, ich schätze weniger als zehn Meter. Als der Transporter bremste, fuhr der Kombi auf und drehte sich gegen die Mittelschutzplanke.

Auf Nachfrage: Ob der Fahrer ein Telefon in der Hand hielt, habe ich nicht gesehen.`,
};

/** Delivers one fix a second in a single batch, as with a locked screen: single fixes would each redraw the map. */
async function deliverFixes(page: Page, steps: DriveStep[]) {
  await page.evaluate(async (allSteps) => {
    const { clock, locationProvider } = window.preview.fakes;
    const fixes = allSteps.map((step, index) => ({
      ...step,
      accuracyMeters: 5,
      timestampMs: clock.getNow().getTime() + (index + 1) * 1000,
    }));
    clock.advanceTime(fixes.length * 1000);
    await Promise.all([locationProvider.emitBatch(fixes.slice(0, -1)), locationProvider.emitFix(fixes.at(-1)!)]);
  }, steps);
}

async function waitSeconds(page: Page, seconds: number) {
  const position = await page.evaluate(() => window.preview.fakes.locationProvider.getPosition());
  await deliverFixes(page, Array(seconds).fill({ ...position, speedKmh: 0, headingDegrees: null }));
}

async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

async function completeFirstRun(page: Page, packPath: string) {
  await pressButton(page, 'Weiter');
  await pressButton(page, /^Standort erlauben/);
  await pressButton(page, /^Offline-Region wählen/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Aus Datei importieren')]);
  await chooser.setFiles(packPath);
  await expect(findText(page, 'Heidelberg', { exact: true })).toBeVisible();
  await pressButton(page, 'Zurück');
  await captureScreen(page, 'motorway-accident/01-setup');
  await pressButton(page, 'Los geht’s');

  await openTab(page, 'Mehr');
  await pressButton(page, /Dienstliche Angaben/);
  await fillFields(page, PROFILE);
  await pressButton(page, 'Speichern');
  await openTab(page, 'Karte');
}

async function driveToScene(page: Page) {
  await moveTo(page, PATROL_POSITION);
  await pressButton(page, 'Einsatz starten');
  await typeQuery(page, 'A5 km 576,5 Richtung Karlsruhe');
  await expect(findResults(page, 'A5 km 576,5')).toBeVisible();
  await captureScreen(page, 'motorway-accident/02-search');
  await findResults(page, 'A5 km 576,5').click();
  await pressButton(page, /Anlass und Tatzeit/);
  await selectChip(page, 'Verkehrsunfall');
  await pressButton(page, 'vor 5 Min.');
  await pressButton(page, 'Fertig');

  const { points } = await getRoute(page);
  const steps = simulateDrive([PATROL_POSITION, ...points], (seconds) => 100 - 55 * Math.cos(seconds / 16));
  await deliverFixes(page, steps.slice(0, -40));
  await captureScreen(page, 'motorway-accident/03-en-route');
  await deliverFixes(page, steps.slice(-40));
  await waitSeconds(page, 47);
  await expect(getGuidancePanel(page)).toContainText('Am Einsatzort');
}

async function secureScene(page: Page) {
  await addVehicle(page, 'Neckar 4/21');
  await pressButton(page, /^Neckar 4\/21 Noch/);
  await pressButton(page, 'Verkehr regeln');
  await waitSeconds(page, 71);
  await addVehicle(page, 'Neckar 4/35');
  await captureScreen(page, 'motorway-accident/04-vehicles');

  await openTab(page, 'Lagekarte');
  await pressButton(page, 'Absperrung');
  await tapMap(page, 165, 60);
  await tapMap(page, 195, 60);
  await tapMap(page, 210, 200);
  await tapMap(page, 180, 200);
  await fillField(page, 'Beschriftung', 'Linker Fahrstreifen');
  await pressButton(page, 'Fläche schließen');
  await pressButton(page, 'Bereitstellung');
  await tapMap(page, 200, 235);
  await fillField(page, 'Beschriftung', 'RTW');
  await pressButton(page, 'Position speichern');
  await captureScreen(page, 'motorway-accident/05-cordon');

  await waitSeconds(page, 128);
  await openTab(page, 'Notizen');
  await pressButton(page, 'RTW angefordert protokollieren');
  await fillFields(page, {
    Aktenzeichen: 'VU/0412733/2027',
    Notizen:
      '01: Kombi, HD-JK 412, Fahrer leicht verletzt.\n02: Transporter, MA-TR 88.\nSchutzplanke: 3 Felder beschädigt.',
  });
  await captureScreen(page, 'motorway-accident/06-notes');
}

async function lookUpOffence(page: Page) {
  await pressButton(page, 'Zurück');
  await openTab(page, 'Tatbestände');
  await fillField(page, 'Tatbestand suchen', 'aufgefahren zu wenig abstand unfall');
  await expect(findText(page, /Abstand/).first()).toBeVisible();
  await captureScreen(page, 'motorway-accident/07-offence');
  await pressButton(page, /^Laufenden Einsatz öffnen/);
}

async function takeStatement(page: Page) {
  await pressButton(page, 'Neue Zeugenvernehmung');
  await page.getByRole('checkbox', { name: 'Belehrung erteilt' }).click();
  await selectChip(page, 'Nicht angehörig');
  await fillFields(page, WITNESS);
  await captureScreen(page, 'motorway-accident/10-statement');
  await waitSeconds(page, 850);
  await pressButton(page, 'Zur Unterschrift vorlegen');
  await pressButton(page, 'Unterschreiben');
  await drawSignature(page, 1);
  await pressButton(page, 'Übernehmen');
  await drawSignature(page, 3);
  await captureScreen(page, 'motorway-accident/11-countersignature');
  await pressButton(page, 'Abschließen');
  await expect(findText(page, 'Der Text ist gesperrt.')).toBeVisible();
  await savePdf(page, 'motorway-accident/statement');
  await pressButton(page, 'Zurück');
}

async function buildPhotoFolder(page: Page) {
  await pressButton(page, 'Neue Lichtbildmappe');
  for (const [index, caption] of ['Unfallstelle in Fahrtrichtung', 'Frontschaden an 01', 'Endstellung 01'].entries()) {
    await pressButton(page, 'Lichtbild aufnehmen');
    await fillField(page, `Bildbeschreibung zu Lichtbild ${index + 1}`, caption);
    await waitSeconds(page, 60);
  }
  await captureScreen(page, 'motorway-accident/12-photo-folder');
  await savePdf(page, 'motorway-accident/photo-folder');
  await pressButton(page, 'Zurück');
}

test('a motorway accident, from the first run to its PDFs', async ({ page }) => {
  test.slow();
  const packPath = buildReferencePack('Heidelberg', 'heidelberg-2020.osm.pbf', {
    'kilometre-points': 'motorway/bkg-kilometre-points-southwest.csv',
  });
  await openApp(page, '/', {
    showsFirstRun: true,
    frozenTime: '2027-01-12T15:42:10Z',
    conditions: { locationPermission: 'undetermined' },
  });
  await removeAllPacks(page);

  await completeFirstRun(page, packPath);
  await driveToScene(page);
  await secureScene(page);
  await lookUpOffence(page);
  await waitSeconds(page, 2290);
  await endOperation(page);
  await expect(findText(page, 'Anfahrtsdauer')).toBeVisible();
  await captureScreen(page, 'motorway-accident/08-log');

  await pressButton(page, 'Fahrtverlauf abspielen');
  await page.getByRole('slider').click();
  await captureScreen(page, 'motorway-accident/09-replay');
  await pressButton(page, 'Zurück');

  await takeStatement(page);
  await buildPhotoFolder(page);
  await expect(findText(page, '3 Lichtbilder')).toBeVisible();
  await captureScreen(page, 'motorway-accident/13-log-with-documents');

  await pressButton(page, 'Einsatzbericht');
  await expect(findText(page, 'Geschwindigkeit aufnehmen')).toBeVisible();
  await captureScreen(page, 'motorway-accident/14-report');
  await savePdf(page, 'motorway-accident/report');
});
