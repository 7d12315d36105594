import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressPicker } from '@/components/addresses/address-picker';
import { Field, fieldBoxStyle } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { AddressRef } from '@/models/addresses/address-ref';
import { formatLocality } from '@/models/addresses/format-address';

interface AddressFieldProps {
  value: AddressRef | null;
  error?: string;
  onChange(address: AddressRef): void;
}

export function AddressField({ value, error, onChange }: AddressFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('templates.form.address');
  const locality = value && formatLocality(value);

  function handleSelect(address: AddressRef): void {
    setIsPicking(false);
    onChange(address);
  }

  return (
    <Field label={label} error={error}>
      <Pressable
        aria-label={value ? `${label}: ${value.label}` : undefined}
        onPress={() => setIsPicking(true)}
        className={fieldBoxStyle({ isInvalid: Boolean(error) })}
      >
        <Icon as={MapPin} size={18} color="muted" />
        <View className="flex-1 py-2">
          <Text className={value ? undefined : 'text-muted'}>{value?.label ?? t('templates.form.chooseAddress')}</Text>
          {locality ? <Text variant="secondary">{locality}</Text> : null}
        </View>
        <Icon as={ChevronRight} size={18} color="muted" />
      </Pressable>
      <AddressPicker
        isOpen={isPicking}
        title={t('templates.form.chooseAddress')}
        onSelect={handleSelect}
        onClose={() => setIsPicking(false)}
      />
    </Field>
  );
}
