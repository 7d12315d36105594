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
import { captureScreen } from './capture';

const LOG_PATH = '/operations/demo-operation-0/log';

test('archive', async ({ page }) => {
  await openApp(page, '/operations');
  await expect(findText(page, 'Noch keine Einsätze')).toBeVisible();
  await captureScreen(page, 'archive/list-empty');

  await page.evaluate(() => window.preview.loadDemoData());
  await captureScreen(page, 'archive/list', { isMainScreen: true });

  await pressButton(page, 'Einsatzschwerpunkte');
  await captureScreen(page, 'archive/heatmap', { isMainScreen: true });
  await pressButton(page, 'Liste anzeigen');

  await pressButton(page, 'Zeitraum');
  await captureScreen(page, 'archive/date-range');
  await pressButton(page, 'Anzeigen');
  await fillField(page, 'Einsatzarchiv durchsuchen', 'Brandstiftung');
  await expect(findText(page, 'Kein Einsatz gefunden')).toBeVisible();
  await captureScreen(page, 'archive/list-no-matches');

  await setConditions(page, { database: 'failing' });
  await fillField(page, 'Einsatzarchiv durchsuchen', 'Raub');
  await captureScreen(page, 'archive/list-error');

  await setConditions(page, { database: 'hanging' });
  await openRoute(page, LOG_PATH);
  await captureScreen(page, 'archive/log-loading');
});

test('log', async ({ page }) => {
  await openApp(page, '/operations', { hasDemoData: true });
  await openRoute(page, LOG_PATH);
  await captureScreen(page, 'archive/log', { isMainScreen: true });

  await findText(page, 'Täter 1 · Stand 2').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'archive/log-timeline');

  await pressButton(page, 'Aktenzeichen und Notizen bearbeiten');
  await page.getByRole('button', { name: 'Abbrechen' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive/log-notes');
  await pressButton(page, 'Abbrechen');

  await pressButton(page, 'Nachtrag hinzufügen');
  await captureScreen(page, 'archive/log-addendum');
  await pressButton(page, 'Abbrechen');

  await pressButton(page, 'Weitere Aktionen');
  await captureScreen(page, 'archive/log-menu');
  await pressButton(page, 'Schließen');

  await pressButton(page, 'Fahrtverlauf abspielen');
  await page.getByRole('slider').click();
  await captureScreen(page, 'archive/replay', { isMainScreen: true });
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Einsatzbericht');
  await captureScreen(page, 'archive/report', { isMainScreen: true });
  const download = page.waitForEvent('download');
  await pressButton(page, 'PDF erstellen');
  await (await download).saveAs('screenshots/archive/report.pdf');
});
