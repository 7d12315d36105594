import { useTranslation } from 'react-i18next';

import type { AddressRef } from '@/models/addresses/address-ref';

import { AddressSearch } from './address-search';
import { FullScreenOverlay } from './full-screen-overlay';
import { LocationShortcuts } from './location-shortcuts';

interface AddressPickerProps {
  isOpen: boolean;
  title: string;
  /** The picker stays open until the caller closes it. */
  onSelect(address: AddressRef, templateId: string | null): void;
  onClose(): void;
}

/** The whole search as an overlay, for a form or panel that needs a location. */
export function AddressPicker({ isOpen, title, onSelect, onClose }: AddressPickerProps) {
  const { t } = useTranslation();
  return isOpen ? (
    <FullScreenOverlay title={title} onClose={onClose}>
      <AddressSearch
        onSelect={onSelect}
        onLeave={onClose}
        shortcuts={
          <LocationShortcuts
            confirmLabel={t('addresses.mapPoint.confirm')}
            onSelect={(address) => onSelect(address, null)}
          />
        }
      />
    </FullScreenOverlay>
  ) : null;
}
