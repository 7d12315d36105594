import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list';
import { usePositionDescription } from '@/hooks/addresses/use-position-description';
import { useIsFixStale } from '@/hooks/operations/use-is-fix-stale';
import { useLocationAccess, usePosition } from '@/hooks/operations/use-position';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatTime } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';
import { isLocationAvailable } from '@/services/operations/position-service';

import { FullScreenOverlay } from './full-screen-overlay';
import { MapPointPicker } from './map-point-picker';

interface PositionRowProps {
  onSelect(address: AddressRef): void;
}

function CurrentPositionRow({ onSelect }: PositionRowProps) {
  const { t } = useTranslation();
  const fix = usePosition();
  const isStale = useIsFixStale(fix);
  const { data: description } = usePositionDescription(fix);
  const title = t('addresses.shortcuts.currentPosition');
  if (fix === null || !description) {
    return <ListRow icon={LocateFixed} title={title} subtitle={t('addresses.shortcuts.waitingForFix')} />;
  }
  const staleLabel = t('addresses.shortcuts.staleFix', { time: formatTime(fix.timestampMs) });
  return (
    <ListRow
      icon={LocateFixed}
      title={title}
      subtitle={description.radioLine}
      trailing={isStale ? <Badge tone="warning" label={staleLabel} /> : undefined}
      onPress={() => onSelect(description.address)}
    />
  );
}

function MissingAccessRow() {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { position } = useServices().operations;
  const canAsk = useLocationAccess() === 'undetermined';
  const requestAccess = useCommand(() => (canAsk ? position.requestAccess() : links.openSystemSettings()));
  return (
    <ListRow
      icon={LocateOff}
      title={t('addresses.shortcuts.currentPosition')}
      subtitle={t(canAsk ? 'addresses.shortcuts.locationUndetermined' : 'addresses.shortcuts.locationDenied')}
      onPress={() => requestAccess.run()}
    />
  );
}

interface LocationShortcutsProps extends PositionRowProps {
  /** The label of the button that confirms a point on the map. */
  confirmLabel: string;
}

/** The two ways to choose a location without typing: the current position and a point on the map. */
export function LocationShortcuts({ confirmLabel, onSelect }: LocationShortcutsProps) {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const [isMapOpen, setIsMapOpen] = useState(false);

  function handleOpenMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  function handleSelectPoint(address: AddressRef) {
    setIsMapOpen(false);
    onSelect(address);
  }

  return (
    <>
      <ListGroup>
        {access === null || isLocationAvailable(access) ? (
          <CurrentPositionRow onSelect={onSelect} />
        ) : (
          <MissingAccessRow />
        )}
        <ListRow
          icon={MapPinned}
          title={t('addresses.shortcuts.mapPoint')}
          subtitle={t('addresses.shortcuts.mapPointSubtitle')}
          onPress={handleOpenMap}
        />
      </ListGroup>
      {isMapOpen ? (
        <FullScreenOverlay title={t('addresses.shortcuts.mapPoint')} onClose={() => setIsMapOpen(false)}>
          <MapPointPicker confirmLabel={confirmLabel} onSelect={handleSelectPoint} />
        </FullScreenOverlay>
      ) : null}
    </>
  );
}
