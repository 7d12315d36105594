import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { useCalendarSettings } from '@/hooks/shifts/use-shift-queries';
import { useToday } from '@/hooks/shifts/use-today';
import { listActiveTypes } from '@/models/shifts/shift-type';

import { ShiftTypeRow } from '../parts/shift-type-row';

export function ShiftTypesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCalendarSettings();
  const addButton = (
    <Button
      size="large"
      icon={Plus}
      label={t('shifts.types.add')}
      onPress={() => router.navigate('/shifts/types/new')}
    />
  );

  return (
    <Screen title={t('shifts.types.title')} footer={addButton}>
      <QueryState query={query}>
        {(settings) => {
          const types = listActiveTypes(settings.types);
          return types.length === 0 ? (
            <EmptyState icon={Palette} title={t('shifts.types.emptyTitle')} message={t('shifts.types.emptyMessage')} />
          ) : (
            <ListGroup>
              {types.map((type) => (
                <ShiftTypeRow
                  key={type.id}
                  type={type}
                  date={today}
                  trailing={<Icon as={ChevronRight} size={18} color="muted" />}
                  onPress={() => router.navigate(`/shifts/types/${type.id}`)}
                />
              ))}
            </ListGroup>
          );
        }}
      </QueryState>
    </Screen>
  );
}
