import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES } from '../dev/demo-region/locations';
import {
  expect,
  fillField,
  findText,
  freezeTime,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  restartApp,
  test,
} from './support/app';
import { waitForMap } from './support/maps';
import { driveAlong } from './support/operations';
import { capturePdf, expectA4Pages } from './support/pdf';
import {
  captureTextFile,
  chooseState,
  createPattern,
  findDay,
  findFigure,
  longPressDay,
  swipeMonth,
} from './support/shifts';

// The calendar follows Berlin wherever the device is.
test.use({ timezoneId: 'Pacific/Auckland' });

const KILOMETRE_PATH = [
  { lat: 53.5, lng: 9.9 },
  { lat: 53.509, lng: 9.9 },
];

async function logOperation(page: Page) {
  const { id } = await page.evaluate(
    (address) => window.preview.services.operations.startOperation({ address }),
    DEMO_ADDRESSES.hauptstrasse12,
  );
  await driveAlong(page, KILOMETRE_PATH);
  await page.evaluate((operationId) => window.preview.services.operations.endOperation(operationId), id);
}

test('a night shift over New Year, from the banner to both monthly statements', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2026-12-31T17:00:00Z' });

  await test.step('plan the shift and confirm the federal rates', async () => {
    await chooseState(page, 'Hamburg');
    await createPattern(page, '2026-12-31', ['Nachtdienst', 'Frei', 'Frei']);
    await pressButton(page, 'Zulagen einrichten');
    await page.getByRole('radio', { name: 'Bund' }).click();
    await pressButton(page, 'Sätze bestätigen');
  });

  await test.step('start at 18:00 from the banner, and count and note during the shift', async () => {
    await openTab(page, 'Karte');
    await waitForMap(page);
    await pressButton(page, 'Dienst beginnen');
    await findText(page, 'Nachtdienst · bis 06:00').first().click();
    await page.getByRole('button', { name: 'Identitätsfeststellungen erhöhen' }).click({ clickCount: 3 });
    await fillField(page, 'Streifenpartner/in', 'PKin Yilmaz');
    await fillField(page, 'Notizen', '=Silvester');
    await pressButton(page, 'Zurück');
  });

  await test.step('drive to an operation at 02:00 and restart the app', async () => {
    await freezeTime(page, '2027-01-01T01:00:00Z');
    await logOperation(page);
    await freezeTime(page, '2027-01-01T05:00:00Z');
    await restartApp(page);
    await findText(page, /PKin Yilmaz · 1 Einsatz · \d/).click();
  });

  await test.step('end at 06:00', async () => {
    await pressButton(page, 'Dienst beenden');
    await expect(page.getByRole('button', { name: /Hauptstraße 12 02:00/ })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Identitätsfeststellungen: 3' })).toBeVisible();
    await expect(findFigure(page, 'Berechnet, Ist-Dauer über der Soll-Dauer, 2:00 Std.')).toBeVisible();
    await expect(findFigure(page, 'Summe, 75,72 €')).toBeVisible();
    await pressButton(page, 'Zurück');
  });

  await test.step('export January as CSV and December as PDF', async () => {
    await openTab(page, 'Dienstplan');
    await pressButton(page, 'Monatsnachweis');
    const csv = await captureTextFile(page, () => pressButton(page, 'CSV für Excel erstellen'));
    expect(csv).toMatch(
      /31\.12\.2026;Nachtdienst;Anteil dieses Monats;18:00;06:00;6,00;.*;37,86;PKin Yilmaz;"'=Silvester"/,
    );

    await pressButton(page, 'Voriger Monat');
    const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));
    expectA4Pages(pdf);
    expect(pdf.text).toContain('Do., 31.12.2026 Nachtdienst 18:00–06:00 * 6:00 2:00 37,86 €');
  });
});

test('a day off, overtime, quick entry, an extra shift and leave reach the exported calendar', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2027-01-10T09:00:00Z' });
  await createPattern(page, '2027-01-25', ['Frühdienst']);

  await findDay(page, '25.01.2027').click();
  await pressButton(page, 'Frei');
  await pressButton(page, 'Mehrarbeit');
  await pressButton(page, '+30 Min.');
  await pressButton(page, 'Zusatzdienst');
  await pressButton(page, 'Spätdienst, 14:00–22:00');
  await expect(page.getByRole('heading', { name: 'Spätdienst' })).toBeVisible();
  await pickDateTime(page, 'Soll-Ende', '16:00');
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Schnelleingabe');
  await page.getByRole('checkbox', { name: 'Nachtdienst' }).click();
  await findDay(page, '26.01.2027').click();
  await pressButton(page, 'Fertig');

  await pressButton(page, 'Abwesenheit');
  await pickDateTime(page, 'Von', '2027-01-27');
  await pickDateTime(page, 'Bis', '2027-01-31');
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('button', { name: 'Stunden 12:00, Mehrarbeit +0:30' })).toBeVisible();

  await pressButton(page, 'Kalender exportieren');
  const ics = await captureTextFile(page, () => pressButton(page, 'Nur Januar 2027'));
  expect(ics.match(/(?<=SUMMARY:).*/g)).toEqual(['Spätdienst', 'Nachtdienst']);
});

test('a swipe changes the month and a long press swaps a day', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2027-01-10T09:00:00Z' });
  await createPattern(page, '2027-01-01', ['Frühdienst']);

  await swipeMonth(page, -120);
  await longPressDay(page, '09.02.2027');
  await pressButton(page, 'Spätdienst, 14:00–22:00');

  await expect(findDay(page, '09.02.2027')).toHaveAccessibleName(/Spätdienst, Getauscht/);
});

test('own rules pay more for the night before a Saturday', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2027-01-10T09:00:00Z' });
  await chooseState(page, 'Hamburg');
  await createPattern(page, '2027-01-11', ['Nachtdienst']);

  await pressButton(page, 'Zulagen einrichten');
  await page.getByRole('radio', { name: 'Eigene Regeln' }).click();
  await pressButton(page, 'Vorlage Polizei Hamburg');
  for (const [index, rate] of ['5', '3.5', '2,00 €'].entries()) {
    await page
      .getByRole('group', { name: `Regel ${index + 1}` })
      .getByLabel('Satz')
      .fill(rate);
  }
  await pressButton(page, 'Sätze bestätigen');
  await findDay(page, '15.01.2027').click();

  await expect(findFigure(page, 'Summe, 50,00 €')).toBeVisible();
});
