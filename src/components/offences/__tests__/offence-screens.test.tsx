import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton, typeText } from '../../../../dev/testing/screen-actions';
import { startTestApp } from '../../../../dev/testing/test-app';

async function renderRoute(url: string) {
  const app = await startTestApp();
  renderApp(app, url);
  return app;
}

async function pressControl(name: string | RegExp, role: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('builds neither the catalogue nor its index for the first screen', async () => {
  const app = await startTestApp();
  const spies = ['getCatalogue', 'findOffencesByCode', 'prepareSearch', 'searchOffences'].map((name) =>
    jest.spyOn(app.services.offences, name),
  );

  renderApp(app, '/');
  await screen.findByRole('button', { name: 'Einsatz starten' });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

it('opens a search result with its legal basis', async () => {
  await renderRoute('/offences');

  await typeText('Tatbestand suchen', 'handy am steuer');
  await pressButton(/123624/);

  expect(await screen.findByText(/23 Abs. 1a/)).toBeOnTheScreen();
});

it('shows fines for a criminal offence only on request', async () => {
  await renderRoute('/offences');

  await typeText('Tatbestand suchen', '1,3 promille');

  expect(await screen.findByText('§ 316 StGB')).toBeOnTheScreen();
  expect(screen.queryByText('500 €')).toBeNull();
  await pressButton('Verwandte Ordnungswidrigkeiten');
  expect(await screen.findByText('424606')).toBeOnTheScreen();
});

it('shows the limit that it assumed for a typed speed', async () => {
  await renderRoute('/offences');

  await typeText('Tatbestand suchen', 'mit 77 innerorts');

  expect(await screen.findByText(/27.km\/h zu schnell bei erlaubten 50/)).toBeOnTheScreen();
});

it('offers to reset a filter that hides every result', async () => {
  await renderRoute('/offences');
  await typeText('Tatbestand suchen', 'warnweste');
  await pressControl('Fahrverbot', 'checkbox');

  await pressButton('Filter zurücksetzen');

  expect(await screen.findByText('Warnweste fehlt oder ist mangelhaft')).toBeOnTheScreen();
});

it('names a reversed fine range', async () => {
  await renderRoute('/offences');

  await typeText('Regelsatz von', '100');
  await typeText('Regelsatz bis', '50');

  expect(screen.getByText('„von“ ist größer als „bis“')).toBeOnTheScreen();
});

it('moves a slider thumb with a screen reader', async () => {
  await renderRoute('/offences');
  const thumb = await screen.findByRole('slider', { name: 'Obere Grenze des Regelsatzes' });

  fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByLabelText('Regelsatz bis')).toHaveDisplayValue('1.000');
});

it('switches to another variant', async () => {
  await renderRoute('/offences/103763');

  await pressControl('außerorts', 'checkbox');

  expect(await screen.findByText('außerorts, um 26–30 km/h, Pkw/Krad')).toBeOnTheScreen();
});

it('lists a favourite after going back', async () => {
  await renderRoute('/offences');
  await pressButton('Abstand');
  await pressButton(/Abstand zum Vordermann/);

  await pressButton('Als Favorit merken');
  await pressButton('Zurück');
  await pressButton('Zurück');

  expect(await screen.findByText('Favoriten')).toBeOnTheScreen();
});

it('copies an offence for a report', async () => {
  const { fakes } = await renderRoute('/offences/123624');

  await pressButton('Tatbestand kopieren');

  await screen.findByText('TBNR, Regelsatz und Rechtsgrundlage kopiert');
  expect(fakes.clipboard.copiedTexts[0]).toMatch(/^TBNR 123624\nHandy.*\n100.€ · 1 Punkt\n§ 23 Abs. 1a/);
});

it("opens a country's lookup form", async () => {
  const { fakes } = await renderRoute('/offences/insurers');

  await typeText('Land suchen', 'CZ');
  await pressControl(/Tschechien/, 'link');

  expect(fakes.links.openedUrls).toEqual(['https://ic.ckp.cz/ICwww/servlet?_page=searchSPZ']);
});
