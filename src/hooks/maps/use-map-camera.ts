import { useMemo, useState } from 'react';

import { usePackQuery } from '@/hooks/maps/use-map-data';
import { useMapViewport } from '@/hooks/maps/use-map-viewport';
import { useServices } from '@/hooks/use-app';
import {
  type CameraPosition,
  type CameraTarget,
  GERMANY_CAMERA,
  getViewport,
  resolveCamera,
  type Size,
  type Viewport,
} from '@/models/maps/camera';

interface MapCameraOptions {
  /** Defaults to the first installed region. */
  target: CameraTarget | null | undefined;
  /** A new value makes a panned map follow `target` again. */
  targetKey: string | number | undefined;
  size: Size;
  /** The part of `size` into which bounds are fitted. */
  fitSize: Size;
}

interface MapCamera {
  /** Null while the user has moved the map away from the target. */
  camera: CameraPosition | null;
  viewport: Viewport;
  handleViewportChange(viewport: Viewport, isGesture: boolean): void;
  followTarget(): void;
}

/** Follows a target until the user moves the map. `camera` keeps its identity while its values stay equal. */
export function useMapCamera({ target, targetKey, size, fitSize }: MapCameraOptions): MapCamera {
  const defaultCamera = usePackQuery(['default-camera'], useServices().maps.getDefaultCamera, !target);
  const { center, zoom } = resolveCamera(target ?? defaultCamera ?? GERMANY_CAMERA, fitSize);
  const { lat, lng } = center;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
  const [viewport, reportViewport] = useMapViewport(getViewport(camera, size));

  const [isPanned, setIsPanned] = useState(false);
  const [followedKey, setFollowedKey] = useState(targetKey);
  if (followedKey !== targetKey) {
    setFollowedKey(targetKey);
    setIsPanned(false);
  }

  function handleViewportChange(nextViewport: Viewport, isGesture: boolean): void {
    reportViewport(nextViewport);
    if (isGesture) {
      setIsPanned(true);
    }
  }

  return { camera: isPanned ? null : camera, viewport, handleViewportChange, followTarget: () => setIsPanned(false) };
}
