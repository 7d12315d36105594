import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { MapViewDependencies } from '@/api/maps/dependencies';
import type { MapViewProps } from '@/api/maps/map-view';
import { type CameraPosition, getViewport } from '@/models/maps/camera';

import { type MapFakes, TILE_STATUS_BY_TOKEN } from '.';

const VIEW_SIZE = { width: 390, height: 600 };

/**
 * Draws nothing. Tests find it by the test id "map", read `sources`, `camera` and `baseStyle` from its props,
 * and fire the events `mapPress`, `mapLongPress` and `viewportChange`.
 */
export function createTestMapViews({ mapConditions }: MapFakes): MapViewDependencies {
  function TestMapView({ onPress, onLongPress, onTileStatusChange, layers, ...props }: MapViewProps) {
    const token = useStore(mapConditions, (state) => state.token);
    useEffect(() => onTileStatusChange(TILE_STATUS_BY_TOKEN[token]), [token, onTileStatusChange]);
    const reportCamera = useEffectEvent((camera: CameraPosition) =>
      props.onViewportChange(getViewport(camera, VIEW_SIZE), false),
    );
    useEffect(() => {
      if (props.camera) {
        reportCamera(props.camera);
      }
    }, [props.camera]);
    const exposedProps = { ...props, onMapPress: onPress, onMapLongPress: onLongPress };
    return <View testID="map" {...exposedProps} />;
  }
  return { MapView: TestMapView };
}
