import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../dev/demo-region/locations';
import {
  expect,
  fillField,
  findText,
  openApp,
  openRoute,
  pressButton,
  setConditions,
  test,
} from '../../e2e/support/app';
import { openOperationLog } from '../../e2e/support/documents';
import { driveAlong } from '../../e2e/support/operations';
import { offsetCoordinates } from '../../src/models/maps/coordinates';
import { captureScreen } from './capture';
import { savePdf } from './pdf';

const LOG_PATH = '/operations/demo-operation-0/log';

async function scrollToText(page: Page, text: string) {
  await findText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('archive', async ({ page }) => {
  await openApp(page, '/operations');
  await expect(findText(page, 'Noch keine Einsätze')).toBeVisible();
  await captureScreen(page, 'archive/list-empty');

  await page.evaluate(() => window.preview.loadDemoData());
  await expect(findText(page, '023/1K/0412')).toBeVisible();
  await captureScreen(page, 'archive/list', { isMainScreen: true });

  await pressButton(page, 'Einsatzschwerpunkte');
  await expect(findText(page, 'Häufigste Einsatzorte')).toBeVisible();
  await captureScreen(page, 'archive/heatmap', { isMainScreen: true });
  await pressButton(page, 'Liste anzeigen');

  await pressButton(page, 'Zeitraum');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'archive/date-range');
  await pressButton(page, 'Anzeigen');
  await fillField(page, 'Einsatzarchiv durchsuchen', 'Brandstiftung');
  await expect(findText(page, 'Kein Einsatz gefunden')).toBeVisible();
  await captureScreen(page, 'archive/list-no-matches');

  await setConditions(page, { database: 'failing' });
  await fillField(page, 'Einsatzarchiv durchsuchen', 'Raub');
  await expect(findText(page, 'Das hat nicht geklappt')).toBeVisible();
  await captureScreen(page, 'archive/list-error');

  await setConditions(page, { database: 'hanging' });
  await openRoute(page, LOG_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'archive/log-loading');
});

test('log', async ({ page }) => {
  await openApp(page, '/operations', { hasDemoData: true });
  await openRoute(page, LOG_PATH);
  await expect(findText(page, 'Schriftstücke')).toBeVisible();
  await captureScreen(page, 'archive/log', { isMainScreen: true });

  await scrollToText(page, 'Täter 1 · Stand 2');
  await captureScreen(page, 'archive/log-timeline');

  await pressButton(page, 'Aktenzeichen und Notizen bearbeiten');
  await page.getByRole('button', { name: 'Abbrechen' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive/log-notes');
  await pressButton(page, 'Abbrechen');

  await pressButton(page, 'Nachtrag hinzufügen');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'archive/log-addendum');
  await pressButton(page, 'Abbrechen');

  await pressButton(page, 'Weitere Aktionen');
  await expect(findText(page, 'Einsatz löschen')).toBeVisible();
  await captureScreen(page, 'archive/log-menu');
});

test('replay and report', async ({ page }) => {
  await openApp(page, '/operations', { hasDemoData: true });
  await openRoute(page, LOG_PATH);
  await pressButton(page, 'Fahrtverlauf abspielen');
  await page.getByRole('slider').click();
  await captureScreen(page, 'archive/replay', { isMainScreen: true });
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Einsatzbericht');
  await expect(findText(page, 'Eckdaten')).toBeVisible();
  await captureScreen(page, 'archive/report', { isMainScreen: true });
  await savePdf(page, 'archive/report');
});

test('an operation without a track', async ({ page }) => {
  await openOperationLog(page);
  await expect(findText(page, 'Einsatz beendet')).toBeVisible();
  await captureScreen(page, 'archive/log-without-track');
  await pressButton(page, 'Lagekarte öffnen');
  await expect(findText(page, 'keine Positionen')).toBeVisible();
  await captureScreen(page, 'archive/map-without-track');
});

test('a running search with sectors and a sighting', async ({ page }) => {
  const scene = DEMO_ADDRESSES.osterstrasse40;
  await openApp(page, '/operations', { frozenTime: '2027-01-09T22:58:30Z' });
  const { id } = await page.evaluate(
    (address) => window.preview.services.operations.startOperation({ address }),
    scene,
  );
  await driveAlong(page, [DEMO_START_POSITION, scene], 70);
  await page.evaluate(
    async ({ operationId, origin, sighting, stagingPoint }) => {
      const { fakes, services } = window.preview;
      const { navigation, operations } = services;
      for (const callSign of ['23/2', '23/3', '17/1', '24/2']) {
        await operations.addVehicle(operationId, `Peter ${callSign}`);
      }
      await operations.addShape(operationId, { kind: 'staging', label: 'RTW', points: [stagingPoint] });
      await navigation.divideSearchArea(operationId, {
        center: origin,
        mode: 'foot',
        elapsedSeconds: 360,
        headingDegrees: null,
      });
      await navigation.assignOpenSectors(operationId);
      fakes.clock.advanceTime(20_000);
      const { sectors } = await navigation.getSearchLog(operationId);
      await navigation.setSectorStatus(operationId, sectors[0].id, 'searched');
      await navigation.addSighting(operationId, { ...sighting, seenAt: fakes.clock.getNow().toISOString() });
    },
    {
      operationId: id,
      origin: scene,
      sighting: { ...offsetCoordinates(scene, 260, -180), label: 'Marktstraße', headingDegrees: 135 },
      stagingPoint: offsetCoordinates(scene, 15, 5),
    },
  );

  await openRoute(page, `/operations/${id}/log`);
  await expect(findText(page, 'Dieser Einsatz läuft noch.')).toBeVisible();
  await captureScreen(page, 'archive/search-log');
  await scrollToText(page, 'Abschnitt abgesucht');
  await captureScreen(page, 'archive/search-timeline');

  await pressButton(page, 'Fahrtverlauf abspielen');
  await page.getByRole('slider').click();
  await captureScreen(page, 'archive/search-replay');
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Einsatzbericht');
  await savePdf(page, 'archive/search-report');
});
