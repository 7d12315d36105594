import type { Page } from '@playwright/test';

import {
  expect,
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

/** Waits for `text`, which marks the state, before the capture. */
async function captureState(page: Page, text: string, name: string, options?: { isMainScreen: boolean }) {
  await expect(findText(page, text).last()).toBeVisible();
  await captureScreen(page, `shifts/${name}`, options);
}

async function captureBottom(page: Page, text: string, name: string) {
  await findText(page, text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `shifts/${name}`);
}

test('first pattern', async ({ page }) => {
  await openApp(page, '/shifts', OPTIONS);
  await captureState(page, 'Noch kein Dienstplan', 'calendar-empty');
  await pressButton(page, 'Bundesland: Auswählen');
  await captureState(page, 'Baden-Württemberg', 'state-sheet');
  await page.getByRole('radio', { name: 'Bayern' }).click();
  await pressButton(page, 'Rhythmus anlegen');
  await captureState(page, 'Schritt 1 von 2', 'pattern-types');
  await pressButton(page, 'Weiter');
  await captureState(page, 'Schritt 2 von 2', 'pattern-empty');
  await pressButton(page, 'Spätdienst');
  await pressButton(page, 'Frühdienst');
  await page.getByRole('checkbox', { name: 'Doppeldienst' }).click();
  for (const name of ['Nachtdienst', 'Frei', 'Frei']) {
    await pressButton(page, name);
  }
  await captureState(page, '4 Tage', 'pattern', { isMainScreen: true });
  await captureBottom(page, 'Neujahr', 'pattern-preview');
  await pressButton(page, 'Rhythmus speichern');
  await captureState(page, 'Zulagen einrichten', 'calendar-without-rates');
  await findDay(page, '11.01.2027').click();
  await captureState(page, 'Zeiten', 'detail-double-shift');
});

test('calendar', async ({ page }) => {
  await openApp(page, '/shifts', { ...OPTIONS, hasDemoData: true });
  await captureState(page, 'Schnelleingabe', 'calendar', { isMainScreen: true });
  await pressButton(page, 'Tauschen');
  await captureState(page, 'Dienst tauschen', 'swap-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Mehrarbeit');
  await captureState(page, 'Andere Dauer', 'overtime-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Schnelleingabe');
  await captureState(page, 'Dienstart wählen', 'quick-entry');
  await pressButton(page, 'Fertig');
  await pressButton(page, 'Kalender exportieren');
  await captureState(page, 'Die ICS-Datei', 'export-sheet');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Abwesenheit');
  await captureState(page, 'Keine Abwesenheit', 'absence');
});

test('shift', async ({ page }) => {
  await openApp(page, '/', { ...OPTIONS, hasDemoData: true });
  await captureState(page, '22:00–06:00', 'banner-due');
  await openRoute(page, '/shifts/2027-01-10');
  await captureState(page, 'Dienst beginnen', 'detail-planned', { isMainScreen: true });
  await pressButton(page, 'Dienst beginnen');
  await pressButton(page, 'Identitätsfeststellungen erhöhen');
  await captureState(page, 'Läuft', 'detail-running');
  await freezeTime(page, '2027-01-11T11:00:00Z');
  await pressButton(page, 'Dienst beenden');
  await captureState(page, 'Wann endete der Dienst?', 'detail-overdue');
  await pressButton(page, 'Wie geplant um 06:00 Uhr');
  await openRoute(page, '/shifts/2027-01-02');
  await captureState(page, 'Sa., 02.01.2027', 'detail-ended');
  await captureBottom(page, 'Notizen', 'detail-ended-bottom');
  await openRoute(page, '/shifts/2027-01-25');
  await captureState(page, 'entfällt, ohne Zulagen', 'detail-leave');
  await openRoute(page, '/shifts/counters');
  await captureState(page, 'Bereits gezählte Werte', 'counters');
});

test('settings', async ({ page }) => {
  await openApp(page, '/shifts/types', { ...OPTIONS, hasDemoData: true });
  await captureState(page, 'Tagdienst', 'types');
  await page.getByRole('button', { name: 'Nachtdienst' }).click();
  await pickDateTime(page, 'Beginn', '21:00');
  await captureState(page, 'Gilt ab', 'type-editor');
  await pressButton(page, 'Speichern');
  await page.waitForURL(/types$/);
  await openRoute(page, '/settings/allowances');
  await captureState(page, 'Vorbelegt nach der Verordnung', 'allowances-federal', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Additiv' }).click();
  await fillField(page, 'Sonntag', '1.500');
  await pressButton(page, 'Sätze bestätigen');
  await captureBottom(page, 'Verlauf', 'allowances-invalid');
  await page.getByRole('radio', { name: 'Eigene Regeln' }).click();
  await pressButton(page, 'Vorlage Polizei Hamburg');
  await captureBottom(page, 'Regel 2', 'allowances-custom');
  await chooseState(page, 'Bayern');
  await captureState(page, 'Wechsel nach Bayern', 'state-change');
});

test('statements', async ({ page }) => {
  await openApp(page, '/shifts/statement', { ...OPTIONS, hasDemoData: true });
  await captureState(page, 'PDF erstellen', 'statement', { isMainScreen: true });
  await captureBottom(page, 'Wo keine Ist-Zeiten', 'statement-rows');
  await openRoute(page, '/shifts/year');
  await captureBottom(page, 'März', 'year');
  await openRoute(page, '/shifts/statement?month=2020-01');
  await captureState(page, 'Keine Dienste', 'statement-empty');
  await openRoute(page, '/shifts/year?year=2020');
  await expect(findText(page, '2020', { exact: true })).toBeVisible();
  await captureScreen(page, 'shifts/year-empty');
});

test('empty lists', async ({ page }) => {
  await openApp(page, '/shifts/types', OPTIONS);
  await captureState(page, 'Noch keine Dienstarten', 'types-empty');
  await openRoute(page, '/shifts/counters');
  await captureState(page, 'Noch keine eigenen Zähler', 'counters-empty');
});

const ROUTES_BY_SCREEN = {
  calendar: '/shifts',
  detail: '/shifts/2027-01-12',
  statement: '/shifts/statement?month=2027-02',
  year: '/shifts/year',
  types: '/shifts/types',
  counters: '/shifts/counters',
  pattern: '/shifts/pattern',
  allowances: '/settings/allowances',
};

for (const [database, state] of [
  ['failing', 'error'],
  ['hanging', 'loading'],
] as const) {
  test(`${state} states`, async ({ page }) => {
    await openApp(page, '/offences', OPTIONS);
    await setConditions(page, { database });
    const indicator =
      state === 'error' ? findText(page, 'Erneut versuchen', { exact: true }) : page.getByRole('progressbar');
    for (const [name, route] of Object.entries(ROUTES_BY_SCREEN)) {
      await openRoute(page, route);
      await page.waitForURL((url) => url.pathname + url.search === route);
      await expect(indicator).toBeVisible();
      await captureScreen(page, `shifts/${name}-${state}`);
    }
  });
}
