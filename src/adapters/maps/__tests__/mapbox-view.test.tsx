import '@rnmapbox/maps/setup-jest';

import { readdirSync } from 'node:fs';

import { MapView as NativeMapView, setAccessToken, setTelemetryEnabled, Style } from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createMapboxView } from '@/adapters/maps/mapbox-view';
import { STYLE_TIMEOUT_MS } from '@/adapters/maps/use-tile-loading';
import type { MapViewProps } from '@/api/maps/map-view';
import { createMapLayers } from '@/lib/map-style';
import { EMPTY_COLLECTION } from '@/lib/map-style/features';
import { MAP_SOURCE_IDS } from '@/lib/map-style/layer';
import { MAP_PALETTES } from '@/lib/theme/map-palette';
import { GERMANY_CAMERA } from '@/models/maps/camera';

// The real JavaScript of @rnmapbox/maps runs here, over the library's own mock of its native modules.

// Both native modules export these two events, but the mock omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, { CameraChanged: 'camera', MapLoadingError: 'error' });

const LAYERS = createMapLayers(MAP_PALETTES.light);

function renderView(accessToken?: string) {
  const MapView = createMapboxView(accessToken);
  const props = {
    layers: LAYERS,
    sources: Object.fromEntries(MAP_SOURCE_IDS.map((id) => [id, EMPTY_COLLECTION])),
    initialCamera: GERMANY_CAMERA,
    camera: GERMANY_CAMERA,
    insets: { top: 0, bottom: 0 },
    isInteractive: true,
    onTileStatusChange: jest.fn(),
  };
  const createView = (baseStyle: string) => <MapView {...({ ...props, baseStyle } as unknown as MapViewProps)} />;
  render(createView('light'));
  return {
    onTileStatusChange: props.onTileStatusChange,
    setBaseStyle: (baseStyle: string) => screen.rerender(createView(baseStyle)),
  };
}

const getMap = () => screen.UNSAFE_getByType(NativeMapView);

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(setAccessToken).mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('reports a missing token without calling the SDK', () => {
  const { onTileStatusChange } = renderView();

  expect(onTileStatusChange).toHaveBeenLastCalledWith('tokenMissing');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

it('disables telemetry before it mounts the map', async () => {
  renderView('pk.test');
  expect(screen.UNSAFE_queryByType(NativeMapView)).toBeNull();

  await waitFor(getMap);

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('converts every layer to a native layer', async () => {
  renderView('pk.test');

  fireEvent((await waitFor(getMap)).children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });

  const nativeLayers = screen.UNSAFE_root.findAll(({ type }) => /^RNMBX\w+Layer$/.test(String(type)));
  expect(nativeLayers.map(({ props }) => props.id)).toEqual(LAYERS.map(({ id }) => id));
});

it('switches to the blank style when no style loads', async () => {
  const { onTileStatusChange } = renderView('pk.refused');
  const map = await waitFor(getMap);

  act(() => map.props.onMapLoadingError());

  expect(onTileStatusChange).toHaveBeenLastCalledWith('styleFailed');
  expect(getMap().props.styleURL).toBeUndefined();
});

it('keeps a loaded style when a tile fails', async () => {
  const { onTileStatusChange } = renderView('pk.test');
  const map = await waitFor(getMap);

  act(() => {
    map.props.onDidFinishLoadingStyle();
    map.props.onMapLoadingError();
  });

  expect(onTileStatusChange).toHaveBeenLastCalledWith('tilesFailed');
  expect(getMap().props.styleURL).toContain('streets');
});

it('switches to the blank style when the style request times out', async () => {
  jest.useFakeTimers();
  const { onTileStatusChange } = renderView('pk.test');
  await waitFor(getMap);

  act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

  expect(onTileStatusChange).toHaveBeenLastCalledWith('styleFailed');
});

it('keeps a style that loaded before the timeout', async () => {
  jest.useFakeTimers();
  const { onTileStatusChange } = renderView('pk.test');
  const map = await waitFor(getMap);

  act(() => map.props.onDidFinishLoadingStyle());
  act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

  expect(onTileStatusChange).toHaveBeenLastCalledWith('available');
});

it('requests a failed style again after another one was shown', async () => {
  const { setBaseStyle } = renderView('pk.test');
  const map = await waitFor(getMap);
  act(() => map.props.onMapLoadingError());

  setBaseStyle('satellite');
  setBaseStyle('light');

  expect(getMap().props.styleURL).toContain('/streets');
});

it('labels the blank style with bundled glyphs only', async () => {
  renderView('pk.refused');
  const map = await waitFor(getMap);

  act(() => map.props.onMapLoadingError());

  const { glyphs } = JSON.parse(getMap().props.styleJSON);
  fireEvent(getMap().children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  const layers: typeof LAYERS = screen.UNSAFE_getByType(Style).props.json.layers;
  const fonts = new Set(layers.flatMap(({ layout }) => layout?.['text-font'] ?? []));
  const urls = [...fonts].map((font) => glyphs.replace('{fontstack}', font).replace('{range}', '0-255'));
  expect(urls).toHaveLength(2);
  expect(readdirSync('assets/map-glyphs').map((name) => `asset://${name}`)).toEqual(expect.arrayContaining(urls));
});
