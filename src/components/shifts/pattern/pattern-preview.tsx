import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import type { IsoDate } from '@/lib/berlin-time';
import { type CalendarSettings, resolveDays } from '@/models/shifts/calendar';
import { addMonths, getMonth, getMonthRange } from '@/models/shifts/date-range';
import { formatMonth } from '@/models/shifts/labels';
import type { ShiftPattern } from '@/models/shifts/pattern';
import { insertVersion } from '@/models/shifts/versions';

import { MonthGrid } from '../calendar/month-grid';
import { PeriodStepper } from '../parts/period-stepper';

interface PatternPreviewProps {
  pattern: ShiftPattern;
  settings: CalendarSettings;
  today: IsoDate;
}

/** Shows the calendar as the saved patterns and `pattern` would fill it, without swaps and absences. */
export function PatternPreview({ pattern, settings, today }: PatternPreviewProps) {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(pattern.validFrom > today ? pattern.validFrom : today), monthOffset);
  const previewSettings = { ...settings, patterns: insertVersion(settings.patterns, pattern) };
  const days = resolveDays(getMonthRange(month), previewSettings, { records: [], absences: new Map() });

  return (
    <Section title={t('shifts.pattern.preview')}>
      <PeriodStepper
        unit="month"
        title={formatMonth(month)}
        onStep={(stepCount) => setMonthOffset(monthOffset + stepCount)}
      />
      <MonthGrid days={days} today={today} />
    </Section>
  );
}
