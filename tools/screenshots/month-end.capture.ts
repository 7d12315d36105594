import { copyFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  expect,
  fillField,
  findText,
  freezeTime,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  test,
} from '../../e2e/support/app';
import { moveTo } from '../../e2e/support/maps';
import { driveRoute, getGuidancePanel } from '../../e2e/support/navigation';
import { endOperation } from '../../e2e/support/operations';
import { capturePdf, expectA4Pages } from '../../e2e/support/pdf';
import { captureTextFile, chooseState, findDay, findFigure, longPressDay, swipeMonth } from '../../e2e/support/shifts';
import { captureScreen } from './capture';
import { installReferencePack } from './reference-pack';

// October 2026 in Hamburg has two holidays and the end of daylight saving time, and ends in a holiday night.
// The expected figures were calculated minute by minute, independently of the app.
const EXPECTED = {
  lastShiftAllowance: '47,96 €',
  octoberHours: '138:53',
  octoberOvertime: '1:40',
  octoberAllowance: '179,28 €',
  octoberShiftCount: 17,
};

const CYCLE = ['Frühdienst', 'Frühdienst', 'Spätdienst', 'Spätdienst', 'Nachtdienst', 'Nachtdienst', 'Frei', 'Frei'];

async function setUpCalendar(page: Page) {
  await openTab(page, 'Dienstplan');
  await chooseState(page, 'Hamburg');
  await captureScreen(page, 'month-end/01-empty-calendar');
  await pressButton(page, 'Rhythmus anlegen');
  await pickDateTime(page, 'Ende Spätdienst', '21:45');
  await pickDateTime(page, 'Beginn Nachtdienst', '21:30');
  await pressButton(page, 'Weiter');
  await pickDateTime(page, 'Erster Tag des Rhythmus', '2026-09-25');
  for (const name of CYCLE) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'month-end/02-pattern');
  await pressButton(page, 'Rhythmus speichern');

  await pressButton(page, 'Zulagen einrichten');
  await fillField(page, 'Nacht (20–6 Uhr)', '1,28');
  await fillField(page, 'Sonntag', '3.85');
  await fillField(page, 'Feiertag', '4,1 €');
  await captureScreen(page, 'month-end/03-rates');
  await pressButton(page, 'Sätze bestätigen');
}

async function enterDeviations(page: Page) {
  await longPressDay(page, '06.10.2026');
  await pressButton(page, 'Nachtdienst, 21:30–06:00');

  await findDay(page, '11.10.2026').click();
  await pressButton(page, 'Frei');
  await expect(findText(page, 'Laut Rhythmus: Frühdienst')).toBeVisible();
  await captureScreen(page, 'month-end/04-day-off');
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Schnelleingabe');
  await page.getByRole('checkbox', { name: 'Frei' }).click();
  await findDay(page, '28.10.2026').click();
  await pressButton(page, 'Fertig');

  await pressButton(page, 'Abwesenheit');
  await pickDateTime(page, 'Von', '2026-10-13');
  await pickDateTime(page, 'Bis', '2026-10-18');
  await pressButton(page, 'Speichern');

  await findDay(page, '21.10.2026').click();
  await pressButton(page, 'Mehrarbeit');
  await pressButton(page, '+45 Min.');
  await pressButton(page, 'Zurück');
  await expect(findDay(page, '21.10.2026')).toHaveAccessibleName(/Mehrarbeit/);
  await captureScreen(page, 'month-end/05-calendar');
}

async function startNightShift(page: Page) {
  await freezeTime(page, '2026-10-31T20:22:00Z');
  await findDay(page, '31.10.2026').click();
  await pressButton(page, 'Dienst beginnen');
  await page.getByRole('button', { name: 'Identitätsfeststellungen erhöhen' }).click({ clickCount: 4 });
  await pressButton(page, 'Eigene Zähler');
  await pressButton(page, 'Zähler hinzufügen');
  await fillField(page, 'Name', 'Verkehrskontrollen');
  await pressButton(page, 'Hinzufügen');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Zurück');
  await page.getByRole('button', { name: 'Verkehrskontrollen erhöhen' }).click({ clickCount: 2 });
  await expect(page.getByRole('status', { name: 'Verkehrskontrollen: 2' })).toBeVisible();
  await captureScreen(page, 'month-end/06-running-shift');
  await fillField(page, 'Streifenpartner/in', 'PKin Yılmaz');
  await fillField(page, 'Notizen', '- Halloween; "viel los"\n- FuStW 23/2 tanken');
  await pressButton(page, 'Zurück');
}

async function runOperation(page: Page) {
  await freezeTime(page, '2026-11-01T00:40:00Z');
  await openTab(page, 'Karte');
  await moveTo(page, { lat: 53.5764, lng: 9.9516 });
  await pressButton(page, 'Einsatz starten');
  await page.getByRole('searchbox').fill('osterstr 12');
  await page
    .getByRole('button', { name: /^Osterstraße 12/ })
    .first()
    .click();
  await expect(getGuidancePanel(page).getByLabel(/^Ankunft/)).toBeVisible();
  await driveRoute(page);
  await freezeTime(page, '2026-11-01T01:15:00Z');
  await endOperation(page);
  await pressButton(page, 'Zurück');
  await openTab(page, 'Karte');
  await expect.soft(findText(page, /PKin Yılmaz · 1 Einsatz · \d{3}.m/)).toBeVisible();
  await captureScreen(page, 'month-end/07-banner');
}

async function lookUpOffence(page: Page) {
  await openTab(page, 'Tatbestände');
  await fillField(page, 'Tatbestand suchen', 'tüv 03/26');
  await page.getByRole('button', { name: /^Hauptuntersuchung überzogen.*über 4 bis 8 Monate/ }).click();
  await expect(findText(page, 'Rechtsgrundlage')).toBeVisible();
  await captureScreen(page, 'month-end/08-offence');
  await pressButton(page, 'Zurück');
}

async function endNightShift(page: Page) {
  await freezeTime(page, '2026-11-01T05:47:00Z');
  await openTab(page, 'Dienstplan');
  await expect(findText(page, 'November 2026')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'month-end/09-next-month');
  await findText(page, 'Sa., 31.10.2026 · Läuft').click();
  await pressButton(page, 'Dienst beenden');
  await expect(page.getByRole('button', { name: /^Osterstraße 12/ })).toBeVisible();
  await captureScreen(page, 'month-end/10-shift-summary');
  await findText(page, 'Über das Monatsende verteilt').scrollIntoViewIfNeeded();
  await expect(findFigure(page, `Summe, ${EXPECTED.lastShiftAllowance}`)).toBeVisible();
  await captureScreen(page, 'month-end/11-shift-allowance');
  await pressButton(page, 'Zurück');
}

async function exportMonth(page: Page) {
  const { octoberHours, octoberOvertime, octoberAllowance, octoberShiftCount } = EXPECTED;
  await swipeMonth(page, 120);
  await pressButton(page, `Stunden ${octoberHours}, Mehrarbeit +${octoberOvertime}, Zulagen ${octoberAllowance}`);
  await expect(findFigure(page, 'Verkehrskontrollen, 2')).toBeVisible();
  await captureScreen(page, 'month-end/12-statement');

  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));
  copyFileSync(pdf.filePath, 'screenshots/month-end/statement.pdf');
  expectA4Pages(pdf, ['Oktober 2026']);
  expect(pdf.text).toContain(`${octoberShiftCount} Dienste ${octoberHours} ${octoberOvertime} ${octoberAllowance}`);

  const csv = await captureTextFile(page, () => pressButton(page, 'CSV für Excel erstellen'));
  writeFileSync('screenshots/month-end/statement.csv', csv);
  expect(csv).toContain(`;${octoberAllowance.replace(' €', '')};`);
  await pressButton(page, 'Zurück');

  await pressButton(page, 'Kalender exportieren');
  const ics = await captureTextFile(page, () => pressButton(page, 'Nur Oktober 2026'));
  writeFileSync('screenshots/month-end/calendar.ics', ics);
  expect(ics.match(/BEGIN:VEVENT/g)).toHaveLength(octoberShiftCount);
}

test('a month end', async ({ page }) => {
  test.slow();
  await openApp(page, '/', { frozenTime: '2026-10-30T09:00:00Z' });
  await installReferencePack(page, 'Eimsbüttel', 'hamburg-eimsbuettel-2023.osm.pbf');
  await setUpCalendar(page);
  await enterDeviations(page);
  await startNightShift(page);
  await runOperation(page);
  await lookUpOffence(page);
  await endNightShift(page);
  await exportMonth(page);
});
