import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import type { IsoDate } from '@/lib/berlin-time';
import { formatDateWithWeekday } from '@/lib/format';
import type { ShiftType } from '@/models/shifts/shift-type';

import { ShiftTypeRow } from '../parts/shift-type-row';

interface TypeSheetProps {
  title: string;
  date: IsoDate;
  types: ShiftType[];
  currentTypeId?: string;
  onSelect(type: ShiftType): void;
  onClose(): void;
  /** Further choices below the types. */
  children?: ReactNode;
}

export function TypeSheet({ title, date, types, currentTypeId, onSelect, onClose, children }: TypeSheetProps) {
  const { t } = useTranslation();

  function handleAddType(): void {
    onClose();
    router.navigate('/shifts/types/new');
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text variant="secondary">{t('shifts.actions.swapHint', { date: formatDateWithWeekday(date) })}</Text>
      {types.length > 0 ? (
        <ListGroup>
          {types.map((type) => (
            <ShiftTypeRow
              key={type.id}
              type={type}
              date={date}
              trailing={type.id === currentTypeId ? <Icon as={Check} color="accent" /> : null}
              onPress={() => onSelect(type)}
            />
          ))}
        </ListGroup>
      ) : null}
      {children}
      <Button variant="link" icon={Plus} label={t('shifts.types.add')} onPress={handleAddType} />
    </Sheet>
  );
}
