import { fireEvent, screen } from 'expo-router/testing-library';

import { installPack } from '../../../../dev/demo-data/install-pack';
import { encodeGtfs } from '../../../../dev/source-files/encode-gtfs';
import { buildGtfsTables, buildRegionPack, REGION_ORIGIN } from '../../../../dev/testing/region-builders';
import { renderApp } from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';
import { parseGtfs } from '../../../../tools/packs/sources/read-gtfs';

const DEPARTURES = `/departures?lat=${REGION_ORIGIN.lat}&lng=${REGION_ORIGIN.lng}`;
const timetable = parseGtfs(encodeGtfs(buildGtfsTables({ a: { Markt: '10:05:00', Hafen: '10:30:00' } })));
const pack = buildRegionPack({ sources: { timetable }, realtimeUrl: 'https://realtime.invalid/feed.pb' });

async function startAppWithTimetable() {
  const app = await startTestApp();
  await installPack(app, pack);
  return app;
}

afterEach(() => jest.useRealTimers());

it('shows the timetable with the offline notice, and no delay, when the feed is unreachable', async () => {
  const app = await startAppWithTimetable();
  app.fakes.conditions.setState({ network: 'offline' });

  renderApp(app, DEPARTURES);

  expect(await screen.findByText('Keine Verbindung – Offline-Ergebnisse werden angezeigt.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bus 5 Richtung Hafen, 10:05 Uhr, laut Fahrplan, in 5 Min.')).toBeOnTheScreen();
});

it('opens the escape rides when the route names a time of offence', async () => {
  const app = await startAppWithTimetable();
  app.fakes.clock.freezeTime('2027-01-10T09:10:00Z');

  renderApp(app, `${DEPARTURES}&since=2027-01-10T09:01:00Z`);

  expect(await screen.findByText('Nächster Halt 10:30: Hafen')).toBeOnTheScreen();
});

it('leads from an expired timetable to the region that holds it', async () => {
  const app = await startAppWithTimetable();
  app.fakes.clock.freezeTime('2028-02-01T09:00:00Z');
  renderApp(app, DEPARTURES);

  fireEvent.press(await screen.findByText('Offline-Regionen öffnen'));

  expect(await screen.findByText('Der Fahrplan ist am 31.12.2027 abgelaufen.')).toBeOnTheScreen();
});
