import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ScreenFrame } from '@/components/common/screen';
import { BackButton } from '@/components/common/screen-header';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useStartOperation } from '@/hooks/operations/use-start-operation';
import type { AddressRef } from '@/models/addresses/address-ref';

import { AddressSearch } from './address-search';
import { LocationShortcuts } from './location-shortcuts';

function openPreview(address: AddressRef, templateId: string | null) {
  Keyboard.dismiss();
  router.push({
    pathname: '/location',
    params: { address: JSON.stringify(address), ...(templateId ? { templateId } : {}) },
  });
}

function OperationHint() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-1">
      <Icon as={Siren} size={16} color="accent" />
      <Text variant="label" className="flex-1 text-accent">
        {t('addresses.search.operationHint')}
      </Text>
    </View>
  );
}

function OperationSearch() {
  const { t } = useTranslation();
  const startOperation = useStartOperation();

  function handleSelect(address: AddressRef, templateId: string | null = null) {
    Keyboard.dismiss();
    if (!startOperation.isPending) {
      startOperation.run({ address, templateId: templateId ?? undefined });
    }
  }

  return (
    <AddressSearch
      leading={<BackButton />}
      hint={<OperationHint />}
      shortcuts={<LocationShortcuts confirmLabel={t('addresses.mapPoint.startOperation')} onSelect={handleSelect} />}
      onSelect={handleSelect}
      onPreview={openPreview}
    />
  );
}

interface AddressSearchScreenProps {
  /** A tap on a result then starts the operation instead of opening the preview. */
  isOperationMode: boolean;
}

export function AddressSearchScreen({ isOperationMode }: AddressSearchScreenProps) {
  return (
    <ScreenFrame>
      {isOperationMode ? <OperationSearch /> : <AddressSearch leading={<BackButton />} onSelect={openPreview} />}
    </ScreenFrame>
  );
}
