import {
  Camera,
  Images,
  type MapState,
  MapView as NativeMapView,
  setAccessToken,
  setTelemetryEnabled,
  Style,
} from '@rnmapbox/maps';
import { type ComponentProps, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTileLoading } from '@/adapters/maps/use-tile-loading';
import type { BaseStyle, MapInsets, MapView, MapViewProps } from '@/api/maps/map-view';
import { BUNDLED_FONTS, BUNDLED_GLYPH_URL, replaceFonts } from '@/lib/map-style/fonts';
import { MAP_ICON_SCALE, MAP_ICONS } from '@/lib/map-style/icons';
import { MAP_PALETTES } from '@/lib/theme/map-palette';
import { CAMERA_ANIMATION_MS, type CameraPosition, MAX_ZOOM, MIN_ZOOM } from '@/models/maps/camera';
import { fromLngLat, toLngLat } from '@/models/maps/geometry-encoding';

const STYLE_URLS: Record<BaseStyle, string> = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
  satellite: 'mapbox://styles/mapbox/satellite-streets-v12',
};

const IMAGES = Object.fromEntries(
  Object.entries(MAP_ICONS).map(([name, image]) => [name, { image, scale: MAP_ICON_SCALE }]),
);
/** Mapbox's styles prefer English names, such as "Munich". */
const LABEL_LOCALE = { locale: 'de' };
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/** The library's type demands fields that the style specification and its own code treat as optional. */
type StyleJson = ComponentProps<typeof Style>['json'];

/** Needs no connection, not even for the glyphs of labels. */
function createBlankStyle(baseStyle: BaseStyle): string {
  const { land } = MAP_PALETTES[baseStyle === 'light' ? 'light' : 'dark'];
  return JSON.stringify({
    version: 8,
    glyphs: BUNDLED_GLYPH_URL,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': land } }],
  });
}

function toCameraStop({ center, zoom }: CameraPosition, insets: MapInsets) {
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: 0, paddingRight: 0 };
  return { centerCoordinate: toLngLat(center), zoomLevel: zoom, padding };
}

function MapboxMap(props: MapViewProps) {
  const { baseStyle, layers, sources, camera, insets, isInteractive, onTileStatusChange } = props;
  const loading = useTileLoading(baseStyle);
  const isBlank = loading.status === 'styleFailed';
  const styleLayers = useMemo(() => (isBlank ? replaceFonts(layers, BUNDLED_FONTS) : layers), [isBlank, layers]);
  const styleSources = Object.entries(sources).map(([id, data]) => [id, { type: 'geojson', data }]);
  const styleJson = { layers: styleLayers, sources: Object.fromEntries(styleSources) } as StyleJson;

  useEffect(() => onTileStatusChange(loading.status), [loading.status, onTileStatusChange]);

  function handleCameraChange({ properties: { bounds, center, zoom }, gestures }: MapState): void {
    const [[west, south], [east, north]] = [bounds.sw, bounds.ne];
    props.onViewportChange(
      { bounds: { south, west, north, east }, center: fromLngLat(center), zoom },
      gestures.isGestureActive,
    );
  }

  return (
    <NativeMapView
      style={StyleSheet.absoluteFill}
      {...(isBlank ? { styleJSON: createBlankStyle(baseStyle) } : { styleURL: STYLE_URLS[baseStyle] })}
      projection="mercator"
      localizeLabels={LABEL_LOCALE}
      // A SurfaceView would ignore the rounded corners of cards on Android.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: insets.bottom + ORNAMENT_MARGIN }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: insets.bottom + ORNAMENT_MARGIN }}
      onPress={({ geometry }) => props.onPress(fromLngLat(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress(fromLngLat(geometry.coordinates))}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={loading.handleStyleLoad}
      onMapLoadingError={loading.handleError}
    >
      <MapboxCamera camera={camera} initialCamera={props.initialCamera} insets={insets} />
      <Images images={IMAGES} />
      <Style json={styleJson} />
    </NativeMapView>
  );
}

/** `Camera` animates whenever a prop changes identity, so its props are memoised. */
function MapboxCamera({ camera, initialCamera, insets }: Pick<MapViewProps, 'camera' | 'initialCamera' | 'insets'>) {
  const [initialStop] = useState(() => toCameraStop(initialCamera, insets));
  const stop = useMemo(() => camera && toCameraStop(camera, insets), [camera, insets]);
  return (
    <Camera
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      animationDuration={CAMERA_ANIMATION_MS}
      {...stop}
    />
  );
}

function MapWithoutToken({ onTileStatusChange }: MapViewProps) {
  useEffect(() => onTileStatusChange('tokenMissing'), [onTileStatusChange]);
  return null;
}

/** Without a token, no function of the SDK may be called: on Android, even `setTelemetryEnabled` throws natively. */
export function createMapboxView(accessToken: string | undefined): MapView {
  if (accessToken === undefined) {
    return MapWithoutToken;
  }
  let setup: Promise<void> | undefined;

  return function MapboxView(props: MapViewProps) {
    const { onTileStatusChange } = props;
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      setup ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
      setup.then(
        () => setIsReady(true),
        () => onTileStatusChange('tokenMissing'),
      );
    }, [onTileStatusChange]);
    return isReady ? <MapboxMap {...props} /> : null;
  };
}
