import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';

export function EmptyPeriod() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('shifts.statement.emptyTitle')}
      message={t('shifts.statement.emptyMessage')}
      action={{ label: t('shifts.statement.openCalendar'), onPress: () => router.dismissTo('/shifts') }}
    />
  );
}
