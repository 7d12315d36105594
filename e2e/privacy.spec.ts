import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../dev/demo-region/locations';
import { expect, fillField, findText, openApp, openTab, pressButton, test } from './support/app';
import { addVehicle, driveAlong, endOperation, saveDescription } from './support/operations';

test('a full operation makes no request beyond the dev server', async ({ page, context, baseURL }) => {
  const urls: string[] = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await openApp(page);

  await pressButton(page, 'Einsatz starten');
  await page.getByRole('searchbox').fill('haupt 12 alt');
  await pressButton(page, /^Hauptstraße 12/);
  await addVehicle(page, 'Peter 14/1');
  await driveAlong(page, [DEMO_START_POSITION, DEMO_ADDRESSES.hauptstrasse12]);
  await saveDescription(page, 'rote Jacke');
  await openTab(page, 'Notizen');
  await fillField(page, 'Aktenzeichen', '023/1K/0412');
  await endOperation(page);
  await expect(findText(page, 'Peter 14/1').first()).toBeVisible();

  const hosts = urls.filter((url) => !/^(blob|data):/.test(url)).map((url) => new URL(url).host);
  expect([...new Set(hosts)]).toEqual([new URL(baseURL!).host]);
});
