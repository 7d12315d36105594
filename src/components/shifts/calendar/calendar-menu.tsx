import { router } from 'expo-router';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/sheet';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { addMonths, getMonthRange, type IsoMonth } from '@/models/shifts/date-range';
import { formatMonth } from '@/models/shifts/labels';

interface CalendarMenuProps {
  month: IsoMonth;
}

export function CalendarMenu({ month }: CalendarMenuProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const exportCommand = useCommand(shifts.exportIcs);

  function handleExport(monthCount: number): void {
    setIsExportOpen(false);
    exportCommand.run({ ...getMonthRange(month), lastDate: getMonthRange(addMonths(month, monthCount - 1)).lastDate });
  }

  return (
    <>
      <Section title={t('shifts.calendar.evaluation')}>
        <ListGroup>
          <ListRow
            icon={FileText}
            title={t('shifts.statement.title')}
            onPress={() => router.navigate({ pathname: '/shifts/statement', params: { month } })}
          />
          <ListRow
            icon={ChartColumn}
            title={t('shifts.year.title')}
            onPress={() => router.navigate({ pathname: '/shifts/year', params: { year: month.slice(0, 4) } })}
          />
          <ListRow
            icon={CalendarArrowUp}
            title={t('shifts.calendar.exportIcs')}
            onPress={() => setIsExportOpen(true)}
          />
        </ListGroup>
      </Section>
      <Section title={t('shifts.calendar.settings')}>
        <ListGroup>
          <ListRow icon={Repeat} title={t('shifts.pattern.title')} onPress={() => router.navigate('/shifts/pattern')} />
          <ListRow icon={Palette} title={t('shifts.types.title')} onPress={() => router.navigate('/shifts/types')} />
          <ListRow
            icon={Euro}
            title={t('shifts.allowances.title')}
            onPress={() => router.navigate('/settings/allowances')}
          />
        </ListGroup>
      </Section>
      <Sheet isOpen={isExportOpen} title={t('shifts.calendar.exportIcs')} onClose={() => setIsExportOpen(false)}>
        <Text variant="secondary">{t('shifts.calendar.exportIcsHint')}</Text>
        <ListGroup>
          <ListRow
            title={t('shifts.calendar.exportMonth', { month: formatMonth(month) })}
            onPress={() => handleExport(1)}
          />
          <ListRow
            title={t('shifts.calendar.exportYear', { month: formatMonth(month) })}
            onPress={() => handleExport(12)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
