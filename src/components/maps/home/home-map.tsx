import { useState } from 'react';

import type { MapInsets } from '@/api/maps/map-view';
import { AppMap } from '@/components/maps/app-map';
import { MarkerDialog } from '@/components/maps/marker-dialog';
import { useOpenMapPoint } from '@/hooks/maps/use-open-location';
import { useOwnPosition } from '@/hooks/maps/use-own-position';
import { useActiveOperation } from '@/hooks/operations/use-operation';
import { useDependencies } from '@/hooks/use-app';
import { STREET_ZOOM } from '@/models/maps/camera';
import type { Coordinates } from '@/models/maps/coordinates';
import type { MapShape } from '@/models/maps/map-shape';

interface HomeMapProps {
  insets: MapInsets;
}

export function HomeMap({ insets }: HomeMapProps) {
  const { haptics } = useDependencies();
  const position = useOwnPosition();
  const operation = useActiveOperation();
  const openMapPoint = useOpenMapPoint();
  const [editedMarker, setEditedMarker] = useState<MapShape | null>(null);

  function handleLongPress(point: Coordinates): void {
    haptics.playFeedback('selection');
    openMapPoint.run(point);
  }

  return (
    <>
      <AppMap
        camera={position && { center: position, zoom: STREET_ZOOM }}
        insets={insets}
        position={position}
        incident={operation?.address}
        onLongPress={handleLongPress}
        onShapePress={setEditedMarker}
      />
      <MarkerDialog marker={editedMarker} onClose={() => setEditedMarker(null)} />
    </>
  );
}
