import type { Page } from '@playwright/test';

import {
  fillField,
  findText,
  freezeTime,
  openApp,
  openRoute,
  pickDateTime,
  pressButton,
  setConditions,
  test,
} from '../../e2e/support/app';
import { chooseState, findDay } from '../../e2e/support/shifts';
import { captureScreen } from './capture';

const OPTIONS = { frozenTime: '2027-01-10T20:45:00Z' };

async function captureBottom(page: Page, text: string, name: string) {
  await findText(page, text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('first pattern', async ({ page }) => {
  await openApp(page, '/shifts', OPTIONS);
  await captureScreen(page, 'shifts/calendar-empty');
  await pressButton(page, 'Bundesland: Auswählen');
  await captureScreen(page, 'shifts/state-sheet');
  await page.getByRole('radio', { name: 'Bayern' }).click();
  await pressButton(page, 'Rhythmus anlegen');
  await captureScreen(page, 'shifts/pattern-types');
  await pressButton(page, 'Weiter');
  await captureScreen(page, 'shifts/pattern-empty');
  await pressButton(page, 'Spätdienst');
  await pressButton(page, 'Frühdienst');
  await page.getByRole('checkbox', { name: 'Doppeldienst' }).click();
  for (const name of ['Nachtdienst', 'Frei', 'Frei']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'shifts/pattern', { isMainScreen: true });
  await captureBottom(page, 'Neujahr', 'shifts/pattern-preview');
  await pressButton(page, 'Rhythmus speichern');
  await captureScreen(page, 'shifts/calendar-without-rates');
  await findDay(page, '11.01.2027').click();
  await captureScreen(page, 'shifts/detail-double-shift');
});

test('calendar', async ({ page }) => {
  await openApp(page, '/shifts', { ...OPTIONS, hasDemoData: true });
  await captureScreen(page, 'shifts/calendar', { isMainScreen: true });
  await pressButton(page, 'Tauschen');
  await captureScreen(page, 'shifts/swap-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Mehrarbeit');
  await captureScreen(page, 'shifts/overtime-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Schnelleingabe');
  await captureScreen(page, 'shifts/quick-entry');
  await pressButton(page, 'Fertig');
  await pressButton(page, 'Kalender exportieren');
  await captureScreen(page, 'shifts/export-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Abwesenheit');
  await captureScreen(page, 'shifts/absence');
});

test('shift', async ({ page }) => {
  await openApp(page, '/', { ...OPTIONS, hasDemoData: true });
  await captureScreen(page, 'shifts/banner-due');
  await openRoute(page, '/shifts/2027-01-10');
  await captureScreen(page, 'shifts/detail-planned', { isMainScreen: true });
  await pressButton(page, 'Dienst beginnen');
  await pressButton(page, 'Identitätsfeststellungen erhöhen');
  await captureScreen(page, 'shifts/detail-running');
  await freezeTime(page, '2027-01-11T11:00:00Z');
  await pressButton(page, 'Dienst beenden');
  await captureScreen(page, 'shifts/detail-overdue');
  await pressButton(page, 'Wie geplant um 06:00 Uhr');
  await openRoute(page, '/shifts/2027-01-02');
  await captureScreen(page, 'shifts/detail-ended');
  await captureBottom(page, 'Notizen', 'shifts/detail-ended-bottom');
  await openRoute(page, '/shifts/2027-01-25');
  await captureScreen(page, 'shifts/detail-leave');
  await openRoute(page, '/shifts/counters');
  await captureScreen(page, 'shifts/counters');
});

test('settings', async ({ page }) => {
  await openApp(page, '/shifts/types', { ...OPTIONS, hasDemoData: true });
  await captureScreen(page, 'shifts/types');
  await page.getByRole('button', { name: 'Nachtdienst' }).click();
  await pickDateTime(page, 'Beginn', '21:00');
  await captureScreen(page, 'shifts/type-editor');
  await pressButton(page, 'Speichern');
  await page.waitForURL(/types$/);
  await openRoute(page, '/settings/allowances');
  await captureScreen(page, 'shifts/allowances-federal', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Additiv' }).click();
  await fillField(page, 'Sonntag', '1.500');
  await pressButton(page, 'Sätze bestätigen');
  await captureBottom(page, 'Verlauf', 'shifts/allowances-invalid');
  await page.getByRole('radio', { name: 'Eigene Regeln' }).click();
  await pressButton(page, 'Vorlage Polizei Hamburg');
  await captureBottom(page, 'Regel 2', 'shifts/allowances-custom');
  await chooseState(page, 'Bayern');
  await captureScreen(page, 'shifts/state-change');
});

test('statements', async ({ page }) => {
  await openApp(page, '/shifts/statement', { ...OPTIONS, hasDemoData: true });
  await captureScreen(page, 'shifts/statement', { isMainScreen: true });
  await captureBottom(page, 'Sa., 09.01.2027', 'shifts/statement-rows');
  await openRoute(page, '/shifts/year');
  await captureBottom(page, 'März', 'shifts/year');
  await openRoute(page, '/shifts/statement?month=2020-01');
  await captureScreen(page, 'shifts/statement-empty');
  await setConditions(page, { database: 'failing' });
  await openRoute(page, '/shifts/2027-01-12');
  await captureScreen(page, 'shifts/detail-error');
  await setConditions(page, { database: 'hanging' });
  await openRoute(page, '/shifts/2027-01-13');
  await captureScreen(page, 'shifts/detail-loading');
});
