import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/berlin-time';
import { insertOperation } from '@/repositories/operations/operations';
import { insertTrackPoints } from '@/repositories/operations/tracks';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { buildClosedOperation, buildFix } from '../../../../dev/testing/operation-builders';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton, typeText } from '../../../../dev/testing/screen-actions';
import { startTestApp } from '../../../../dev/testing/test-app';

/** The archive holds today's Hauptstraße 12, with a track, and December's Steindamm 71. */
async function renderArchive(url = '/operations') {
  const app = await startTestApp();
  const { database } = app.services;
  await insertOperation(database, buildClosedOperation({ id: 'today' }));
  await insertOperation(
    database,
    buildClosedOperation({ id: 'old', address: DEMO_ADDRESSES.steindamm71, startedAt: '2026-12-01T09:00:00.000Z' }),
  );
  await insertTrackPoints(
    database,
    'today',
    [0, 10, 20].map((seconds) => buildFix({ seconds, speedKmh: 30 + seconds })),
  );
  renderApp(app, url);
  return app;
}

describe('the archive', () => {
  it('filters by text', async () => {
    await renderArchive();
    await screen.findByText('Hauptstraße 12');

    await typeText('Einsatzarchiv durchsuchen', 'steind');

    await waitFor(() => expect(screen.queryByText('Hauptstraße 12')).toBeNull());
    expect(screen.getByText('Steindamm 71')).toBeOnTheScreen();
  });

  it('relabels today as yesterday at midnight', async () => {
    const { fakes } = await renderArchive();
    await screen.findByText('Heute · So., 10.01.2027');

    fakes.clock.advanceTime(DAY_MS);
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Gestern · So., 10.01.2027')).toBeOnTheScreen();
  });

  it('applies the date filter to the heatmap', async () => {
    await renderArchive();

    fireEvent.press(await screen.findByRole('checkbox', { name: '7 Tage' }));
    await pressButton('Einsatzschwerpunkte');

    expect(await screen.findByText('1 Einsatz')).toBeOnTheScreen();
  });

  it('shows a file reference that was entered in the log', async () => {
    await renderArchive();
    await pressButton(/Hauptstraße 12/);
    await pressButton('Aktenzeichen und Notizen bearbeiten');
    await typeText('Aktenzeichen', '023/1K/0412');
    await pressButton('Speichern');
    await screen.findByText(/Az\. 023\/1K\/0412/);

    await pressButton('Zurück');

    expect(await screen.findByRole('button', { name: /023\/1K\/0412/ })).toBeOnTheScreen();
  });
});

describe('the log', () => {
  it('adds an addendum to the timeline', async () => {
    await renderArchive('/operations/today/log');

    await pressButton('Nachtrag hinzufügen');
    await typeText('Text des Nachtrags', 'Video gesichert');
    await pressButton('Speichern');

    expect(await screen.findByText('Video gesichert')).toBeOnTheScreen();
  });

  it('deletes the operation after a confirmation', async () => {
    const { services } = await renderArchive('/operations/today/log');
    await pressButton('Weitere Aktionen');
    await pressButton('Einsatz löschen');
    await screen.findByText(/endgültig löschen\?/);

    await pressButton('Endgültig löschen');

    await waitFor(async () => expect(await services.operations.getOperation('today')).toBeNull());
  });

  it('says that an unknown operation does not exist', async () => {
    await renderArchive('/operations/unknown/log');

    expect(await screen.findByText('Diesen Eintrag gibt es nicht oder nicht mehr.')).toBeOnTheScreen();
  });
});

describe('the replay', () => {
  it('plays the track to its end', async () => {
    await renderArchive('/operations/today/replay');

    await pressButton('Abspielen');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '10:00:20 Uhr, 50 km/h' });
  });

  it('re-renders neither the header, the controls nor the chart on a frame', async () => {
    await renderArchive('/operations/today/replay');
    await pressButton('Abspielen');
    // Every render gives an element a new props object.
    const listProps = () => ['Fahrtverlauf', '10×', 'max. 50 km/h'].map((text) => screen.getByText(text).props);
    const propsBefore = listProps();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('40 km/h')).toBeOnTheScreen();
    expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([true, true, true]);
  });

  it('shows the map alone for an operation without a track', async () => {
    await renderArchive('/operations/old/log');

    await pressButton('Lagekarte öffnen');

    expect(await screen.findByText(/keine Positionen aufgezeichnet/)).toBeOnTheScreen();
  });
});

it('copies the report', async () => {
  const { fakes } = await renderArchive('/operations/today/report');

  await pressButton('Text kopieren');

  await waitFor(() => expect(fakes.clipboard.copiedTexts).toEqual([expect.stringContaining('10:05:00 Eingetroffen')]));
});
