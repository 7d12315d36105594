import { createAddressRef } from '@/models/addresses/address-ref';
import { ONLINE_TIMEOUT_MS } from '@/services/online-lookup';

import { createFakes, restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

const buildAddress = (label: string, detail = '') =>
  createAddressRef({ kind: 'address', label, detail, lat: 53.5, lng: 10 });

afterEach(() => jest.useRealTimers());

describe('searchOnline', () => {
  it('returns the results of the geocoder', async () => {
    const { services } = await startTestApp();

    expect(await services.addresses.searchOnline('Marienplatz 8', null)).toMatchObject({
      isOffline: false,
      value: [{ address: { label: 'Marienplatz 8', city: 'München', precinctId: null }, deviations: [] }],
    });
  });

  it('marks a house number that the geocoder replaced', async () => {
    const { services } = await startTestApp();

    expect(await services.addresses.searchOnline('Marienplatz 80', null)).toMatchObject({
      value: [{ deviations: [{ kind: 'missingHouseNumber', text: '80' }] }],
    });
  });

  it('keeps the typed details with a result', async () => {
    const geocoder = { receivedQueries: [], searchAddresses: async () => [buildAddress('Marienplatz 8')] };
    const { services } = await startTestApp({ ...createFakes(), geocoder });

    expect(await services.addresses.searchOnline('Marienplatz 8, 3. OG', null)).toMatchObject({
      value: [{ address: { label: 'Marienplatz 8', detail: '3. OG' } }],
    });
  });

  it('reports a refusal as offline', async () => {
    const { services, fakes } = await startTestApp();
    fakes.conditions.setState({ network: 'offline' });

    expect(await services.addresses.searchOnline('Hauptstr 5', null)).toEqual({ isOffline: true });
  });

  it('reports a geocoder that hangs as offline after the timeout', async () => {
    const { services, fakes } = await startTestApp();
    fakes.conditions.setState({ network: 'hanging' });
    jest.useFakeTimers();

    const response = services.addresses.searchOnline('Hauptstr 5', null);
    await jest.advanceTimersByTimeAsync(ONLINE_TIMEOUT_MS);

    expect(await response).toEqual({ isOffline: true });
  });
});

describe('searchOffline', () => {
  it('sends nothing to the geocoder, even without a pack', async () => {
    const { services, fakes } = await startTestApp();

    await services.addresses.searchOffline('Hauptstr 5', null);

    expect(fakes.geocoder.receivedQueries).toEqual([]);
  });
});

describe('recent locations', () => {
  async function startWithLocations(labels: string[]) {
    const app = await startTestApp();
    for (const label of labels) {
      await app.services.addresses.addRecentLocation(buildAddress(label));
    }
    return app;
  }

  it('lists each once, the latest first, after a restart', async () => {
    const { services } = await restartTestApp(await startWithLocations(['A 1', 'B 2', 'A 1']));

    expect(await services.addresses.getRecentLocations()).toEqual([buildAddress('A 1'), buildAddress('B 2')]);
  });

  it('keeps the latest 20', async () => {
    const { services } = await startWithLocations(Array.from({ length: 25 }, (_, index) => `Weg ${index}`));

    expect((await services.addresses.getRecentLocations()).at(-1)?.label).toBe('Weg 5');
  });

  it('does not store the details of a call', async () => {
    const { services } = await startTestApp();

    await services.addresses.addRecentLocation(buildAddress('A 1', 'bei Müller'));

    expect(await services.addresses.getRecentLocations()).toEqual([buildAddress('A 1')]);
  });

  it('removes one location', async () => {
    const { services } = await startWithLocations(['A 1', 'B 2']);

    await services.addresses.removeRecentLocation(buildAddress('B 2', 'bei Müller'));

    expect(await services.addresses.getRecentLocations()).toEqual([buildAddress('A 1')]);
  });
});
