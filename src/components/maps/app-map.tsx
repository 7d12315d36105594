import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { MapInsets } from '@/api/maps/map-view';
import { MapControls } from '@/components/maps/map-controls';
import { MapNoticeBar } from '@/components/maps/map-notice-bar';
import { MissingMap } from '@/components/maps/missing-map';
import { Text } from '@/components/ui/text';
import { useMapCamera } from '@/hooks/maps/use-map-camera';
import { useLayerSettings, useMarkers } from '@/hooks/maps/use-map-data';
import { type MapOverlays, useOverlaySources } from '@/hooks/maps/use-overlay-sources';
import { usePackSources } from '@/hooks/maps/use-pack-sources';
import { useTileStatus } from '@/hooks/maps/use-tile-status';
import { useDependencies } from '@/hooks/use-app';
import { useIsDarkTheme } from '@/hooks/use-theme-colors';
import { createMapLayers } from '@/lib/map-style';
import { MAP_PALETTES } from '@/lib/theme/map-palette';
import { type CameraTarget, findTouchedItem, type Size } from '@/models/maps/camera';
import type { Coordinates } from '@/models/maps/coordinates';
import { type MapShape, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';
import { chooseMapNotice } from '@/models/maps/tile-status';

/** With the camera's own margin, keeps fitted bounds out from under the buttons. */
const CONTROL_CLEARANCE = 28;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' }, inert: { pointerEvents: 'none' } });

export interface AppMapProps extends MapOverlays {
  /** Followed until the user moves the map. Defaults to the first installed region. */
  camera?: CameraTarget | null;
  /** A new value makes the map follow `camera` again. */
  cameraKey?: string | number;
  insets?: Partial<MapInsets>;
  shapes?: readonly MapShape[];
  /** False gives a picture without gestures, controls, permanent markers and switchable layers. */
  isInteractive?: boolean;
  /** Further round buttons, above the map's own. */
  controls?: ReactNode;
  onPress?(point: Coordinates): void;
  onLongPress?(point: Coordinates): void;
  /** Replaces `onPress` for a touch on a marker or staging position. */
  onShapePress?(shape: MapShape): void;
}

/** The app's map: base style or pack, the switchable layers, permanent markers and the given overlays. Fills its parent. */
export function AppMap(props: AppMapProps) {
  const { isInteractive = true } = props;
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const tiles = useTileStatus();
  const hasTiles = tiles.status === 'available';

  const theme = useIsDarkTheme() ? 'dark' : 'light';
  const isSatellite = useLayerSettings()[0].isSatellite && isInteractive;
  const palette = MAP_PALETTES[isSatellite && hasTiles ? 'dark' : theme];
  const layers = useMemo(() => createMapLayers(palette), [palette]);

  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  // The height outlasts its notice: the notice depends on the viewport, so a camera that moved back could flicker.
  const [noticeHeight, setNoticeHeight] = useState(0);
  const insets = useMemo(() => ({ top: top + noticeHeight, bottom }), [top, noticeHeight, bottom]);
  const availableHeight = size.height - insets.top - insets.bottom;
  const { camera, viewport, handleViewportChange, followTarget } = useMapCamera({
    target: props.camera,
    targetKey: props.cameraKey,
    size,
    fitSize: { width: size.width - (isInteractive ? 2 * CONTROL_CLEARANCE : 0), height: availableHeight },
  });

  const markers = useMarkers().data;
  // On a heatmap, a marker would look like a hotspot.
  const showsMarkers = isInteractive && props.heatmapPoints === undefined;
  const shapes = useMemo(
    () => [...(showsMarkers ? (markers ?? []) : []), ...(props.shapes ?? [])],
    [showsMarkers, markers, props.shapes],
  );
  const overlaySources = useOverlaySources({ ...props, shapes });
  const canDraw = tiles.status !== 'tokenMissing';
  const { sources, hasPackInView, hasPrecinctsInView } = usePackSources(viewport, {
    showsBaseMap: canDraw && !hasTiles,
    showsReferenceLayers: canDraw && isInteractive,
  });
  const notice =
    hasPackInView === undefined ? null : chooseMapNotice({ status: tiles.status, isSatellite, hasPackInView });

  function handlePress(point: Coordinates): void {
    const pointShapes = shapes.filter(({ kind }) => SHAPE_GEOMETRIES[kind] === 'point');
    const shape = findTouchedItem(pointShapes, ({ points }) => points[0], point, viewport.zoom);
    if (shape && props.onShapePress) {
      props.onShapePress(shape);
    } else {
      props.onPress?.(point);
    }
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      style={[{ backgroundColor: palette.land }, isInteractive ? null : styles.inert]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <MapView
        key={tiles.viewKey}
        baseStyle={isSatellite ? 'satellite' : theme}
        layers={layers}
        sources={{ ...sources, ...overlaySources }}
        initialCamera={camera ?? { center: viewport.center, zoom: viewport.zoom }}
        camera={camera}
        insets={insets}
        isInteractive={isInteractive}
        onPress={handlePress}
        onLongPress={(point) => props.onLongPress?.(point)}
        onViewportChange={handleViewportChange}
        onTileStatusChange={tiles.setStatus}
      />
      {canDraw ? null : <MissingMap insets={insets} availableHeight={availableHeight} />}
      {notice ? (
        <View
          className="absolute right-0 left-0 items-center px-4 pt-2"
          style={[styles.passThrough, { top }]}
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
        >
          <MapNoticeBar notice={notice} onReload={isInteractive ? tiles.reloadView : undefined} />
        </View>
      ) : null}
      {canDraw && isInteractive ? (
        <MapControls
          bottomInset={bottom}
          availableHeight={availableHeight}
          hasPrecincts={hasPrecinctsInView}
          onRecenter={camera === null ? followTarget : undefined}
        >
          {props.controls}
        </MapControls>
      ) : null}
      {hasPackInView ? (
        <View
          className="absolute right-3 rounded px-1"
          style={[styles.inert, { bottom: bottom + 3, backgroundColor: palette.land }]}
        >
          <Text maxFontSizeMultiplier={1} className="text-[10px]" style={{ color: palette.secondaryLabel }}>
            {t('maps.attribution')}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
