import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { formatCents } from '@/lib/format';
import { formatHours, formatOvertime, listMonthWarnings } from '@/models/shifts/labels';
import type { MonthSummary } from '@/models/shifts/summary';

import { KeyFigures } from '../parts/key-figures';

interface MonthTotalsCardProps {
  summary: MonthSummary;
}

export function MonthTotalsCard({ summary }: MonthTotalsCardProps) {
  const { t } = useTranslation();
  const { month, totals } = summary;
  const figures = [
    { label: t('shifts.totals.hours'), value: formatHours(totals.workedMinutes) },
    { label: t('shifts.totals.overtime'), value: formatOvertime(totals.overtimeMinutes) },
    {
      label: t('shifts.totals.allowances'),
      value: totals.allowanceCents === null ? '–' : formatCents(totals.allowanceCents),
    },
  ];
  return (
    <>
      <Card
        className="flex-row items-center py-3 pr-2"
        accessibilityLabel={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
        onPress={() => router.navigate({ pathname: '/shifts/statement', params: { month } })}
      >
        <View className="flex-1">
          <KeyFigures figures={figures} />
        </View>
        <Icon as={ChevronRight} size={18} color="muted" />
      </Card>
      {listMonthWarnings(summary).map((message) => (
        <Banner key={message} message={message} />
      ))}
    </>
  );
}
