import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/use-back-button';
import type { ShiftType } from '@/models/shifts/shift-type';

import { TypePalette } from '../parts/type-palette';

interface QuickEntryFooterProps {
  types: ShiftType[];
  /** Null stands for a day off. */
  selectedType: ShiftType | null;
  onSelect(type: ShiftType | null): void;
  onClose(): void;
}

export function QuickEntryFooter({ onClose, ...palette }: QuickEntryFooterProps) {
  const { t } = useTranslation();
  useBackButton(onClose);
  return (
    <>
      <View className="-my-2 flex-row items-center gap-2">
        <Text variant="secondary" className="flex-1">
          {t('shifts.calendar.quickEntryHint')}
        </Text>
        <Button variant="link" label={t('common.actions.done')} onPress={onClose} />
      </View>
      <TypePalette {...palette} />
    </>
  );
}
