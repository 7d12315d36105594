import Radar from 'lucide-react-native/icons/radar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMap } from '@/components/maps/app-map';
import { IconButton } from '@/components/ui/icon-button';
import { useOwnPosition } from '@/hooks/maps/use-own-position';
import { useRouteCoordinates } from '@/hooks/navigation/use-route-coordinates';
import { useSearchAreaOverlay } from '@/hooks/navigation/use-search-area-overlay';
import { useDraft } from '@/hooks/operations/use-draft';
import { useDependencies } from '@/hooks/use-app';
import { type Bounds, type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import { addDraftPoint } from '@/models/operations/drafts';
import type { OperationRecord } from '@/models/operations/operation-record';

import { type OperationView, useOperationView } from './view-state';

/** Shows about 300 m across, which holds a cordon around a building. */
const SCENE_ZOOM = 16.2;

interface CameraChoice {
  /** A panned map returns to the bounds when the key changes. */
  key: string;
  bounds: Bounds;
}

function chooseCamera(
  { operation, secondaryLocations }: OperationRecord,
  view: OperationView,
  approach: Coordinates[],
  searchBounds: Bounds | null,
): CameraChoice {
  const scene = operation.address;
  if (view.focus !== null) {
    return { key: view.focus.id, bounds: getEnclosingBounds(view.focus.points) };
  }
  if (view.isSearchOpen && searchBounds !== null) {
    return { key: 'search', bounds: searchBounds };
  }
  if (view.tab === 'locations' && secondaryLocations.length > 0) {
    return {
      key: 'locations',
      bounds: getEnclosingBounds([scene, ...secondaryLocations.map(({ address }) => address)]),
    };
  }
  // The map must stand still while points are tapped.
  if (operation.status === 'enRoute' && view.tab !== 'drawing') {
    return { key: 'approach', bounds: getEnclosingBounds([scene, ...approach]) };
  }
  return { key: 'scene', bounds: getEnclosingBounds([scene]) };
}

interface OperationMapProps {
  record: OperationRecord;
  bottomInset: number;
}

export function OperationMap({ record, bottomInset }: OperationMapProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { operation, shapes, secondaryLocations } = record;
  const view = useOperationView();
  const position = useOwnPosition();
  const route = useRouteCoordinates();
  const search = useSearchAreaOverlay(operation);
  const [shapeDraft, setShapeDraft] = useDraft('shape');
  const draft = view.tab === 'drawing' && !view.isSearchOpen ? shapeDraft : undefined;

  const pins = useMemo(
    () => [...secondaryLocations.map(({ address: { lat, lng, label } }) => ({ lat, lng, label })), ...search.pins],
    [secondaryLocations, search.pins],
  );
  const { key, bounds } = chooseCamera(record, view, position ? [position, ...route] : route, search.bounds);

  function handlePress(point: Coordinates): void {
    if (draft !== undefined) {
      haptics.playFeedback('selection');
      setShapeDraft(addDraftPoint(draft, point));
    }
  }

  return (
    <AppMap
      camera={{ bounds, maxZoom: SCENE_ZOOM }}
      cameraKey={key}
      insets={{ bottom: bottomInset }}
      position={position}
      incident={operation.address}
      pins={pins}
      shapes={shapes}
      draft={draft}
      areas={search.areas}
      route={route}
      onPress={handlePress}
      controls={
        view.tab === 'drawing' ? null : (
          <IconButton
            variant="floating"
            icon={Radar}
            label={t('operations.drawing.openSearch')}
            onPress={view.openSearch}
          />
        )
      }
    />
  );
}
