import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { formatDate } from '@/lib/format';
import type { TimetableBoard } from '@/models/regions/departure';

function openRegionPacks(): void {
  router.push('/settings/regions');
}

export function NoTimetableState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('regions.departures.noTimetableTitle')}
      message={t('regions.departures.noTimetableMessage')}
      action={{ label: t('regions.departures.openRegions'), onPress: openRegionPacks }}
    />
  );
}

interface ValidityBannerProps {
  board: Pick<TimetableBoard, 'status' | 'timetable'>;
}

export function ValidityBanner({ board: { status, timetable } }: ValidityBannerProps) {
  const { t } = useTranslation();
  const date = formatDate(status === 'expired' ? timetable.lastDate : timetable.firstDate);
  return status === 'valid' ? null : (
    <Banner
      icon={CalendarX}
      message={t(`regions.departures.${status}`, { date })}
      action={{ label: t('regions.departures.openRegions'), onPress: openRegionPacks }}
    />
  );
}
