import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressPicker } from '@/components/addresses/address-picker';
import { PanelList, PanelScrollView } from '@/components/operations/active/panel-parts';
import { useOperationView } from '@/components/operations/active/view-state';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useShowToast } from '@/hooks/use-app';
import { type RunUnlessDoubleTap, useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { getBerlinTime } from '@/lib/berlin-time';
import { formatDistance, joinDetails } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';
import { getDistanceMeters } from '@/models/maps/coordinates';
import type { SecondaryLocation } from '@/models/operations/operation';
import type { OperationRecord } from '@/models/operations/operation-record';

import { DeparturesRow } from './departures-row';

interface LocationRowProps {
  location: SecondaryLocation;
  scene: AddressRef;
  guardRemoval: RunUnlessDoubleTap;
}

function LocationRow({ location, scene, guardRemoval }: LocationRowProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { showOnMap } = useOperationView();
  const { address } = location;
  const restoreLocation = useOperationCommand((operations) => operations.restoreSecondaryLocation(location));
  const removeLocation = useOperationCommand(
    (operations) => operations.removeSecondaryLocation(location),
    () =>
      showToast({
        message: t('operations.locations.removed', { name: address.label }),
        action: { label: t('common.actions.undo'), onPress: restoreLocation.run },
      }),
  );

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={MapPin}
          title={address.label}
          subtitle={joinDetails(
            address.detail,
            formatDistance(getDistanceMeters(scene, address)),
            getBerlinTime(location.addedAt),
          )}
          hasChevron={false}
          onPress={() => showOnMap(location.id, [address])}
        />
      </View>
      <IconButton
        icon={Trash2}
        color="muted"
        label={t('operations.locations.remove', { name: address.label })}
        onPress={() => guardRemoval(removeLocation.run)}
      />
    </View>
  );
}

interface LocationsTabProps {
  record: OperationRecord;
}

export function LocationsTab({ record: { operation, secondaryLocations } }: LocationsTabProps) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const guardRemoval = useDoubleTapGuard();
  const scene = operation.address;
  const addLocation = useOperationCommand(
    (operations, address: AddressRef) => operations.addSecondaryLocation(operation.id, address),
    () => setIsSearching(false),
  );

  return (
    <PanelScrollView>
      <Button
        variant="secondary"
        icon={Search}
        label={t('operations.locations.search')}
        onPress={() => setIsSearching(true)}
        className="my-1"
      />
      <PanelList>
        {secondaryLocations.map((location) => (
          <LocationRow key={location.id} location={location} scene={scene} guardRemoval={guardRemoval} />
        ))}
        <DeparturesRow scene={scene} since={null} />
        {operation.offenceAt === null ? null : <DeparturesRow scene={scene} since={operation.offenceAt} />}
        <ListRow
          icon={ScanEye}
          title={t('operations.locations.details')}
          subtitle={t('operations.locations.detailsHint')}
          onPress={() => router.push({ pathname: '/location', params: { address: JSON.stringify(scene) } })}
        />
      </PanelList>
      <AddressPicker
        isOpen={isSearching}
        title={t('operations.locations.search')}
        onSelect={(address) => addLocation.run(address)}
        onClose={() => setIsSearching(false)}
      />
    </PanelScrollView>
  );
}
