import { ONLINE_TIMEOUT_MS } from '@/services/online-lookup';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

const MARKER = { label: 'Tor 2', color: '#2563EB', points: [DEMO_START_POSITION] };

afterEach(() => jest.useRealTimers());

describe('markers', () => {
  it('keeps a marker across a restart', async () => {
    const app = await startTestApp();
    await app.services.maps.saveMarker(MARKER);

    const { services } = await restartTestApp(app);

    expect(await services.maps.getMarkers()).toMatchObject([MARKER]);
  });

  it('edits a marker in place', async () => {
    const { maps } = (await startTestApp()).services;
    await maps.saveMarker(MARKER);
    const [marker] = await maps.getMarkers();

    await maps.saveMarker({ ...marker, label: 'Tor 3' });

    expect(await maps.getMarkers()).toEqual([{ ...marker, label: 'Tor 3' }]);
  });

  it('does not list the staging positions of templates', async () => {
    const { maps, templates } = (await startTestApp()).services;
    const stagingPositions = [{ label: 'Nord', ...DEMO_START_POSITION }];

    await templates.saveTemplate({ name: 'Bank', address: DEMO_ADDRESSES.hauptstrasse12, notes: '', stagingPositions });

    expect(await maps.getMarkers()).toEqual([]);
  });
});

describe('POIs', () => {
  it('reports a position without a pack as not covered', async () => {
    const { maps } = (await startTestApp()).services;

    expect(await maps.findPackPois(DEMO_START_POSITION, 'fuel')).toEqual({ pois: [], isCovered: false });
  });

  it('counts an online source that never answers as offline', async () => {
    const { fakes, services } = await startTestApp();
    fakes.conditions.setState({ network: 'hanging' });
    jest.useFakeTimers();

    const lookup = services.maps.findOnlinePois(DEMO_START_POSITION, 'fuel');
    await jest.advanceTimersByTimeAsync(ONLINE_TIMEOUT_MS);

    expect(await lookup).toEqual({ isOffline: true });
  });
});
