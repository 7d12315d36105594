import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { type GeoJSONSource, type LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapViewProps } from '@/api/maps/map-view';
import { EMPTY_COLLECTION } from '@/lib/map-style/features';
import { replaceFonts } from '@/lib/map-style/fonts';
import { MAP_ICON_SCALE, MAP_ICONS } from '@/lib/map-style/icons';
import { MAP_SOURCE_IDS } from '@/lib/map-style/layer';
import { FONT_FAMILY } from '@/lib/theme/colors';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from '@/models/maps/camera';

const LONG_PRESS_MS = 500;

/** Without a glyph URL, MapLibre draws text with CSS fonts and takes the weight from the first name. */
const CSS_FONTS = { medium: [`${FONT_FAMILY} Medium`, FONT_FAMILY], bold: [`${FONT_FAMILY} Bold`, FONT_FAMILY] };

async function loadIcon([name, asset]: [string, number]): Promise<{ name: string; image: HTMLImageElement }> {
  const image = Object.assign(new Image(), { src: Asset.fromModule(asset).uri });
  await image.decode();
  return { name, image };
}

type MapEvents = Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onViewportChange'>;

function listenToMap(map: MapLibreMap, events: MapEvents): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, ({ lngLat: { lat, lng } }) => {
      isLongPress = false;
      clearTimeout(longPressTimer);
      longPressTimer = setTimeout(() => {
        isLongPress = true;
        events.onLongPress({ lat, lng });
      }, LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'touchend', 'dragstart', 'remove']) {
    map.on(type, () => clearTimeout(longPressTimer));
  }
  map.on('click', ({ lngLat: { lat, lng } }) => isLongPress || events.onPress({ lat, lng }));

  function reportViewport(event: { originalEvent?: unknown }): void {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    const { lat, lng } = map.getCenter();
    const isGesture = event.originalEvent instanceof UIEvent;
    events.onViewportChange(
      { bounds: { south, west, north, east }, center: { lat, lng }, zoom: map.getZoom() },
      isGesture,
    );
  }
  map.on('move', reportViewport);
  map.on('style.load', reportViewport);
  for (const type of ['idle', 'movestart', 'dataloading']) {
    map.on(type, () => (map.getContainer().dataset.idle = String(type === 'idle')));
  }
}

/** Renders the app's layers in the browser, on no base map. */
export function MapLibreView(props: MapViewProps) {
  const { layers, sources, camera, insets } = props;
  const container = useRef<HTMLDivElement>(null);
  const sentSources = useRef<Partial<MapViewProps['sources']>>({});
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { initialCamera, isInteractive } = getProps();
    const createdMap = new MapLibreMap({
      ...initialCamera,
      container: container.current!,
      style: {
        version: 8,
        sources: Object.fromEntries(MAP_SOURCE_IDS.map((id) => [id, { type: 'geojson', data: EMPTY_COLLECTION }])),
        layers: replaceFonts(getProps().layers, CSS_FONTS) as LayerSpecification[],
        transition: { duration: 0 },
      },
      interactive: isInteractive,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      // Tests render in software, where each frame of a label's fade is slow.
      fadeDuration: 0,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.setPadding({ ...getProps().insets, left: 0, right: 0 });
    listenToMap(createdMap, {
      onPress: (point) => getProps().onPress(point),
      onLongPress: (point) => getProps().onLongPress(point),
      onViewportChange: (viewport, isGesture) => getProps().onViewportChange(viewport, isGesture),
    });

    let isRemoved = false;
    void Promise.all([Promise.all(Object.entries(MAP_ICONS).map(loadIcon)), createdMap.once('style.load')]).then(
      ([icons]) => {
        if (!isRemoved) {
          icons.forEach(({ name, image }) => createdMap.addImage(name, image, { pixelRatio: MAP_ICON_SCALE }));
          setMap(createdMap);
        }
      },
    );
    return () => {
      isRemoved = true;
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    for (const { id, paint = {} } of layers) {
      Object.entries(paint).forEach(([name, value]) => map?.setPaintProperty(id, name, value));
    }
  }, [map, layers]);

  useEffect(() => {
    if (map === null) {
      return;
    }
    for (const id of MAP_SOURCE_IDS.filter((sourceId) => sources[sourceId] !== sentSources.current[sourceId])) {
      void map.getSource<GeoJSONSource>(id)?.setData(sources[id]);
    }
    sentSources.current = sources;
  }, [map, sources]);

  useEffect(() => {
    if (camera) {
      const isSmallMove =
        map?.getZoom() === camera.zoom && map.getBounds().contains(camera.center) && map.areTilesLoaded();
      const duration = isSmallMove ? CAMERA_ANIMATION_MS : 0;
      map?.easeTo({ ...camera, padding: { ...insets, left: 0, right: 0 }, duration });
    }
  }, [map, camera, insets]);

  return <div ref={container} data-testid="map" data-idle="false" style={{ position: 'absolute', inset: 0 }} />;
}
