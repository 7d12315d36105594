import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAP_SOURCE_IDS } from '@/lib/map-style/layer';
import type { AddressRef } from '@/models/addresses/address-ref';
import { getViewport } from '@/models/maps/camera';
import { offsetCoordinates } from '@/models/maps/coordinates';
import { insertOperation } from '@/repositories/operations/operations';

import { installPack } from '../../../../dev/demo-data/install-pack';
import { buildDemoPack } from '../../../../dev/demo-region/build-demo-pack';
import { DEMO_ADDRESSES, DEMO_LANDMARKS, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { buildClosedOperation } from '../../../../dev/testing/operation-builders';
import { renderApp } from '../../../../dev/testing/render-app';
import { createFakes, startTestApp } from '../../../../dev/testing/test-app';

const { hauptstrasse12, osterstrasse40 } = DEMO_ADDRESSES;
let demoPack: Buffer;

beforeAll(async () => {
  demoPack = await buildDemoPack('demo-hamburg');
});

async function startDemoApp() {
  const app = await startTestApp();
  await installPack(app, demoPack);
  return app;
}

async function renderHome(position = DEMO_START_POSITION) {
  const app = await startDemoApp();
  renderApp(app);
  await screen.findByText('Standort wird ermittelt …');
  await act(() => app.fakes.locationProvider.emitFix(position));
  return app;
}

const getLocationPath = (address: AddressRef) => `/location?address=${encodeURIComponent(JSON.stringify(address))}`;
const getSources = () => screen.getByTestId('map').props.sources;
const getFeatures = (sourceId: string) => getSources()[sourceId].features;

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('Home', () => {
  it('shows the own position with its precinct', async () => {
    await renderHome();

    expect(await screen.findByText(/^Osterstraße Höhe/)).toBeOnTheScreen();
    expect(screen.getByText('PK 23')).toBeOnTheScreen();
  });

  it('marks a position older than 30 seconds', async () => {
    const { fakes } = await renderHome();

    fakes.clock.advanceTime(31_000);

    expect(await screen.findByText('Veraltet · 10:00 Uhr')).toBeOnTheScreen();
  });

  it('re-renders neither the search bar nor the start button for a new fix', async () => {
    const { fakes } = await renderHome();
    await screen.findByText(/^Osterstraße Höhe/);
    // Each render of a component gives its elements a new props object.
    const getProps = () =>
      ['Adresse, Kreuzung, A7 km 150', 'Einsatz starten'].map((text) => screen.getByText(text).props);
    const [searchProps, startProps] = getProps();

    await act(() => fakes.locationProvider.emitFix(hauptstrasse12));
    await screen.findByText(/^Hauptstraße/);

    expect(getProps()[0]).toBe(searchProps);
    expect(getProps()[1]).toBe(startProps);
  });

  it('sends only the position to the renderer for a fix within the same tiles', async () => {
    const { fakes } = await renderHome();
    await waitFor(() => expect(getFeatures('house-numbers')).not.toEqual([]));
    await waitFor(() => expect(getFeatures('precincts')).not.toEqual([]));
    const previousSources = getSources();

    await act(() => fakes.locationProvider.emitFix(offsetCoordinates(DEMO_START_POSITION, 1, 0)));

    const changedIds = MAP_SOURCE_IDS.filter((id) => getSources()[id] !== previousSources[id]);
    expect(changedIds).toEqual(['position']);
  });

  it('asks for location access only when pressed', async () => {
    const fakes = createFakes();
    fakes.conditions.setState({ locationPermission: 'undetermined' });
    renderApp(await startTestApp(fakes));

    await pressButton('Freigeben');

    expect(await screen.findByText('Standort wird ermittelt …')).toBeOnTheScreen();
  });

  it('points to the regions while none is installed', async () => {
    renderApp(await startTestApp());

    expect(await screen.findByRole('button', { name: 'Region herunterladen' })).toBeOnTheScreen();
  });

  it('removes the precinct boundaries when their layer is switched off', async () => {
    await renderHome();
    await waitFor(() => expect(getFeatures('precincts')).not.toEqual([]));

    await pressButton('Kartenebenen');
    fireEvent.press(await screen.findByRole('switch', { name: 'PK-Grenzen' }));
    await pressButton('Schließen');

    expect(getFeatures('precincts')).toEqual([]);
  });

  it('offers no precinct layer outside Hamburg', async () => {
    await renderHome(DEMO_LANDMARKS.munich);
    await screen.findByText('Für diesen Ausschnitt gibt es keine Offline-Karte.');

    await pressButton('Kartenebenen');

    await screen.findByRole('switch', { name: 'Autobahnkilometer' });
    await waitFor(() => expect(screen.queryByRole('switch', { name: 'PK-Grenzen' })).toBeNull());
  });

  it('draws the pack with a notice when the token is refused', async () => {
    const { fakes } = await renderHome();

    act(() => fakes.mapConditions.setState({ token: 'refused' }));

    expect(await screen.findByText(/^Online-Karte nicht verfügbar/)).toBeOnTheScreen();
    await waitFor(() => expect(getFeatures('pack-geometry').length).toBeGreaterThan(100));
  });

  it('restores a deleted marker on undo', async () => {
    const app = await startTestApp();
    await app.services.maps.saveMarker({ label: 'Tor 2', color: null, points: [DEMO_START_POSITION] });
    renderApp(app);
    await waitFor(() => expect(getFeatures('shapes')).toHaveLength(1));

    fireEvent(screen.getByTestId('map'), 'mapPress', DEMO_START_POSITION);
    await pressButton('Markierung löschen');
    await waitFor(() => expect(getFeatures('shapes')).toEqual([]));
    await pressButton('Rückgängig');

    await waitFor(() => expect(getFeatures('shape-labels')).toMatchObject([{ properties: { name: 'Tor 2' } }]));
  });
});

describe('Location Preview', () => {
  it('lists the POIs of the pack under the offline notice', async () => {
    const app = await startDemoApp();
    app.fakes.conditions.setState({ network: 'offline' });
    renderApp(app, getLocationPath(osterstrasse40));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Krankenhäuser' }));

    expect(await screen.findByText('Klinikum Lindenau')).toBeOnTheScreen();
    expect(await screen.findByText('Keine Verbindung – Offline-Ergebnisse werden angezeigt.')).toBeOnTheScreen();
  });

  it('passes only coordinates to the street imagery', async () => {
    const app = await startTestApp();
    renderApp(app, getLocationPath(hauptstrasse12));

    await pressButton('Straßenansicht');

    expect(app.fakes.links.openedUrls).toEqual([
      'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=53.613230,10.038599',
    ]);
  });

  it('switches to the satellite style', async () => {
    renderApp(await startTestApp(), getLocationPath(hauptstrasse12));

    await pressButton('Luftbild anzeigen');

    expect(screen.getByTestId('map').props.baseStyle).toBe('satellite');
  });

  it('follows a POI kind again that the user had panned away from', async () => {
    renderApp(await startTestApp(), getLocationPath(hauptstrasse12));
    const chooseKind = async (name: string) => fireEvent.press(await screen.findByRole('checkbox', { name }));
    await chooseKind('Tankstellen');
    const viewport = getViewport({ center: osterstrasse40, zoom: 15 }, { width: 390, height: 300 });
    fireEvent(screen.getByTestId('map'), 'viewportChange', viewport, true);

    await chooseKind('Parkplätze');
    await chooseKind('Tankstellen');

    await waitFor(() => expect(screen.getByTestId('map').props.camera).not.toBeNull());
  });

  it('starts an operation without a map token', async () => {
    const app = await startTestApp();
    app.fakes.mapConditions.setState({ token: 'missing' });
    renderApp(app, getLocationPath(hauptstrasse12));
    await screen.findByText(/^Dieser App-Version fehlt der Kartenzugang/);

    await pressButton('Einsatz hier starten');

    expect(await screen.findByRole('button', { name: 'Eingetroffen' })).toBeOnTheScreen();
  });

  it('lists earlier operations at this address only', async () => {
    const app = await startTestApp();
    await insertOperation(app.services.database, buildClosedOperation({ id: 'here', reason: 'Einbruch' }));
    await insertOperation(
      app.services.database,
      buildClosedOperation({ id: 'elsewhere', reason: 'Raub', address: osterstrasse40 }),
    );

    renderApp(app, getLocationPath(hauptstrasse12));

    expect(await screen.findByText('Einbruch')).toBeOnTheScreen();
    expect(screen.queryByText('Raub')).toBeNull();
  });

  it('explains a link with a broken address', async () => {
    renderApp(await startTestApp(), '/location?address=%7Bbroken');

    expect(await screen.findByText('Seite nicht gefunden')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  async function renderEditor() {
    const app = await startTestApp();
    const stagingPositions = [{ label: 'Nord', ...DEMO_START_POSITION }];
    await app.services.templates.saveTemplate({
      name: 'Kaufhaus',
      address: osterstrasse40,
      notes: '',
      stagingPositions,
    });
    renderApp(app, '/templates');
    await pressButton(/Kaufhaus/);
    await screen.findByDisplayValue('Kaufhaus');
    return app;
  }

  it('names the missing fields', async () => {
    renderApp(await startTestApp(), '/templates/new');

    await pressButton('Speichern');

    expect(await screen.findByText('Bitte einen Namen eingeben.')).toBeOnTheScreen();
    expect(screen.getByText('Bitte eine Adresse wählen.')).toBeOnTheScreen();
  });

  it('shows a removed staging position in the list after saving', async () => {
    await renderEditor();

    await pressButton('Nord entfernen');
    await pressButton('Speichern');

    expect(await screen.findByText('Keine Bereitstellung')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    const { fakes } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Warenhaus');
    fakes.conditions.setState({ database: 'failing' });

    await pressButton('Speichern');

    expect(await screen.findByText(/Die Eingaben bleiben erhalten/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Warenhaus')).toBeOnTheScreen();
  });

  it('deletes a template after confirmation', async () => {
    await renderEditor();

    await pressButton('Vorlage löschen');
    await pressButton('Löschen');

    expect(await screen.findByText('Noch keine Objektvorlagen')).toBeOnTheScreen();
  });
});
