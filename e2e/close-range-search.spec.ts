import { expect, fillField, findText, freezeTime, openApp, openTab, pressButton, test } from './support/app';
import {
  endOperation,
  findLogEntries,
  saveDescription,
  selectChip,
  setRecentCallSigns,
  startOperation,
  tapMap,
} from './support/operations';

const CALL_SIGNS = ['Peter 23/1', 'Peter 23/2', 'Peter 23/3', 'Peter 17/1', 'Peter 24/2', 'Peter 27/1'];
const CALL_TIME = '2027-01-10T01:12:00+01:00';

async function deployVehiclesInSectors(page) {
  for (const callSign of CALL_SIGNS) {
    await pressButton(page, `${callSign} hinzufügen`);
    await expect(page.getByRole('button', { name: `${callSign} Noch kein Auftrag` })).toBeAttached();
  }
  await pressButton(page, 'Fahndung öffnen');
  await pressButton(page, 'Auf 6 Fahrzeuge aufteilen');
  await pressButton(page, 'Alle zuweisen');
  await expect(page.getByRole('button', { name: /^Abschnitt .*Besetzt/ })).toHaveCount(6);
}

test('six vehicles get their sectors in at most 16 taps', async ({ page }) => {
  await openApp(page, '/', { frozenTime: CALL_TIME });
  await setRecentCallSigns(page, CALL_SIGNS);
  await startOperation(page);
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await deployVehiclesInSectors(page);

  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount).toBeGreaterThan(CALL_SIGNS.length);
  expect(tapCount).toBeLessThanOrEqual(16);
});

test('a robbery with two suspects runs from the call to the report', async ({ page }) => {
  await openApp(page, '/', { frozenTime: CALL_TIME });
  await setRecentCallSigns(page, CALL_SIGNS);

  await test.step('take the call', async () => {
    await pressButton(page, 'Einsatz starten');
    await fillField(page, 'Adresssuche', 'osterstr 12');
    await page
      .getByRole('button', { name: /^Osterstraße 12/ })
      .first()
      .click();
    await pressButton(page, /Anlass und Tatzeit/);
    await selectChip(page, 'Raub');
    await pressButton(page, 'vor 5 Min.');
    await pressButton(page, 'Fertig');
    await expect(findText(page, /Raub · Tatzeit 01:07/)).toBeVisible();
  });

  await test.step('describe both suspects and correct the first', async () => {
    await openTab(page, 'Täter');
    for (const name of ['männlich', 'Messer', 'zu Fuß', 'Norden']) {
      await selectChip(page, name);
    }
    await saveDescription(page, 'schwarze Jacke');
    await pressButton(page, 'Täter hinzufügen');
    await selectChip(page, 'kräftig');
    await saveDescription(page, 'Sporttasche');
    await selectChip(page, 'Täter 1');
    await saveDescription(page, 'rote Jacke');
    await pressButton(page, 'Durchsage');
    await expect(page.getByRole('dialog')).toContainText(
      /Täter 1 · Stand 2.*Achtung, bewaffnet: Messer\. Männlich\..*Täter 2 · Stand 1/,
    );
    await pressButton(page, 'Schließen');
  });

  await test.step('send six vehicles into sectors', async () => {
    await openTab(page, 'Kräfte');
    await deployVehiclesInSectors(page);
  });

  await test.step('close a road', async () => {
    await pressButton(page, 'Zurück zur Lagekarte');
    await pressButton(page, 'Sperrlinie');
    await tapMap(page, 120, 80);
    await tapMap(page, 120, 160);
    await expect(findText(page, '2 Punkte gesetzt')).toBeVisible();
    await pressButton(page, 'Linie speichern');
  });

  await test.step('arrive, arrest and release a vehicle', async () => {
    await freezeTime(page, '2027-01-10T01:15:16+01:00');
    await pressButton(page, 'Eingetroffen');
    await openTab(page, 'Notizen');
    await freezeTime(page, '2027-01-10T01:21:05+01:00');
    await pressButton(page, 'Festnahme protokollieren');
    await openTab(page, 'Kräfte');
    await pressButton(page, /^Peter 23\/1 /);
    await pressButton(page, 'Aus Einsatz entlassen');
    await endOperation(page);
    await expect(findLogEntries(page, 'Festnahme')).toHaveText(/01:21:05/);
  });

  await pressButton(page, 'Einsatzbericht');
  await pressButton(page, 'Text kopieren');
  const report = await page.evaluate(() => window.preview.fakes.clipboard.copiedTexts.at(-1));
  for (const expected of [
    'Raub',
    '01:07',
    'Rote Jacke',
    'Eintreffzeit: 10.01.2027, 01:15:16',
    'Täter 2',
    'Abschnitt',
    'Sperrlinie',
    'Festnahme',
    'entlassen',
    ...CALL_SIGNS,
  ]) {
    expect(report).toContain(expected);
  }
});
