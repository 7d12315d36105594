import { act, fireEvent, screen } from 'expo-router/testing-library';

import { installPack } from '../../../../dev/demo-data/install-pack';
import { createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { renderApp } from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';

async function openSearch(url = '/search') {
  const fixture = createAddressFixture();
  fixture.addStreet('Osterstraße', [0, 0], ['12', '12a']);
  const app = await startTestApp();
  await installPack(app, fixture.buildPack());
  renderApp(app, url);
  await screen.findByRole('searchbox');
  return app;
}

const typeQuery = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const submitQuery = () => fireEvent(screen.getByRole('searchbox'), 'submitEditing');
const pressButton = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.useRealTimers());

it('shows a corrected name and a missing house number on the result', async () => {
  await openSearch();

  typeQuery('ostrestr 12c');

  expect(await screen.findByText('Korrigiert aus „ostrestr“')).toBeOnTheScreen();
  expect(screen.getByText('Hausnummer 12c nicht gefunden')).toBeOnTheScreen();
});

it('puts a street into the field for its house number', async () => {
  await openSearch();
  typeQuery('ost');

  await pressButton('In die Suche übernehmen: Osterstraße');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Osterstraße ');
});

it('sends nothing when the notice of the online search is cancelled', async () => {
  const { fakes } = await openSearch();
  typeQuery('Marienplatz 8');
  submitQuery();

  await pressButton('Abbrechen');

  expect(fakes.geocoder.receivedQueries).toEqual([]);
});

it('shows the notice of the online search only once', async () => {
  const { fakes } = await openSearch();
  typeQuery('Marienplatz 8');
  submitQuery();
  await pressButton('Senden und suchen');

  typeQuery('Rathausmarkt 1');
  submitQuery();

  await screen.findByText('20095 Altstadt, Hamburg');
  expect(fakes.geocoder.receivedQueries).toEqual(['Marienplatz 8', 'Rathausmarkt 1']);
});

it('keeps the offline results when the online search times out', async () => {
  const { fakes } = await openSearch();
  fakes.conditions.setState({ network: 'hanging' });
  typeQuery('osterstr 12a');
  submitQuery();
  await pressButton('Senden und suchen');

  await act(() => jest.advanceTimersByTimeAsync(8000));

  expect(await screen.findByText('Keine Verbindung – Offline-Ergebnisse werden angezeigt.')).toBeOnTheScreen();
  expect(screen.getByText('Osterstraße 12a')).toBeOnTheScreen();
});

it('starts an operation at the current position', async () => {
  const { fakes, services } = await openSearch('/search?mode=operation');
  await act(async () => fakes.locationProvider.emitFix(getFixturePoint([18, 0])));

  await pressButton(/Osterstraße Höhe 12/);

  await screen.findByRole('tab', { name: 'Kräfte' });
  expect(services.operations.activeStore.getState().operation?.address.label).toBe('Osterstraße Höhe 12');
});

it('does not render the search again for a further fix', async () => {
  const { fakes } = await openSearch('/search?mode=operation');
  await act(async () => fakes.locationProvider.emitFix(getFixturePoint([18, 0])));
  await screen.findByText('Osterstraße Höhe 12');
  const fieldProps = screen.getByRole('searchbox').props;

  await act(async () => fakes.locationProvider.emitFix(getFixturePoint([42, 0])));
  await screen.findByText('Osterstraße Höhe 12a');

  expect(screen.getByRole('searchbox').props).toBe(fieldProps);
});

it('marks a stale position with its time', async () => {
  const { fakes } = await openSearch('/search?mode=operation');
  await act(async () => fakes.locationProvider.emitFix(getFixturePoint([18, 0])));

  fakes.clock.freezeTime('2027-01-10T09:02:00Z');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText('Stand 10:00')).toBeOnTheScreen();
});
