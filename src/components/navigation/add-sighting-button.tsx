import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AddressPicker } from '@/components/addresses/address-picker';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import type { AddressRef } from '@/models/addresses/address-ref';

import { SightingSheet } from './sighting-sheet';

/** On a narrower phone, the estimate beside the button needs the label's width. */
const MIN_WIDTH_FOR_LABEL = 375;

interface AddSightingButtonProps {
  operationId: string;
}

/** Asks for the location first, then for the time and the direction. */
export function AddSightingButton({ operationId }: AddSightingButtonProps) {
  const { t } = useTranslation();
  const hasLabel = useSafeAreaFrame().width >= MIN_WIDTH_FOR_LABEL;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [address, setAddress] = useState<AddressRef | null>(null);

  function handleSelect(selectedAddress: AddressRef): void {
    setIsPickerOpen(false);
    setAddress(selectedAddress);
  }

  return (
    <>
      {hasLabel ? (
        <Chip
          isAccent
          icon={Eye}
          label={t('navigation.sightings.add')}
          accessibilityLabel={t('navigation.sightings.addLabel')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <IconButton
          variant="inset"
          color="accent"
          icon={Eye}
          label={t('navigation.sightings.addLabel')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <AddressPicker
        isOpen={isPickerOpen}
        title={t('navigation.sightings.searchTitle')}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
      {address === null ? null : (
        <SightingSheet operationId={operationId} address={address} onClose={() => setAddress(null)} />
      )}
    </>
  );
}
