import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface PeriodButtonsProps {
  unit: 'month' | 'year';
  onStep(stepCount: number): void;
}

export function PeriodButtons({ unit, onStep }: PeriodButtonsProps) {
  const { t } = useTranslation();
  const isMonth = unit === 'month';
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t(isMonth ? 'shifts.calendar.previousMonth' : 'shifts.year.previous')}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t(isMonth ? 'shifts.calendar.nextMonth' : 'shifts.year.next')}
        onPress={() => onStep(1)}
      />
    </>
  );
}

export function PeriodStepper({ title, ...buttons }: PeriodButtonsProps & { title: string }) {
  return (
    <View className="-my-2 -mr-3 flex-row items-center">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      <PeriodButtons {...buttons} />
    </View>
  );
}
