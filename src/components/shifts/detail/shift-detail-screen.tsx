import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { NotFoundState, QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useClockSelector } from '@/hooks/shifts/use-clock-selector';
import { useShiftDetail } from '@/hooks/shifts/use-shift-queries';
import { useStartShift } from '@/hooks/shifts/use-start-shift';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { formatDateWithWeekday } from '@/lib/format';
import { getShiftName } from '@/models/shifts/labels';
import { isRunning } from '@/models/shifts/shift';
import { canStartShift } from '@/models/shifts/shift-times';
import type { ShiftDetail } from '@/services/shifts/calendar-queries';

import { CountersSection } from './counters-section';
import { DeleteExtraShiftButton } from './delete-extra-shift-button';
import { EndShiftButton } from './end-shift-button';
import { NotesForm } from './notes-form';
import { OperationsSection } from './operations-section';
import { AllowanceSection, OvertimeSection } from './pay-sections';
import { ShiftHeaderCard } from './shift-header-card';
import { TimesSection } from './times-section';

function ShiftSections({ detail }: { detail: ShiftDetail }) {
  const { t } = useTranslation();
  const { shift, day } = detail;
  const plan = shift.absence ? null : shift.plan;
  const entries = (
    <>
      {plan || shift.counters.length > 0 ? <CountersSection shift={shift} counterKeys={detail.counterKeys} /> : null}
      <NotesForm shift={shift} recentPartners={detail.recentPartners} />
    </>
  );

  return (
    <>
      {day.shifts.length > 1 ? (
        <SegmentedControl
          label={t('shifts.detail.shiftsOfDay')}
          options={day.shifts.map((dayShift) => ({ value: dayShift.id, label: getShiftName(dayShift) }))}
          value={shift.id}
          onChange={(id) => router.setParams({ id })}
        />
      ) : null}
      <ShiftHeaderCard detail={detail} />
      {isRunning(shift) ? entries : null}
      {plan ? <OperationsSection shift={shift} /> : null}
      {plan ? <TimesSection shift={shift} plan={plan} /> : null}
      <OvertimeSection shift={shift} />
      {plan ? <AllowanceSection shift={shift} lines={detail.allowanceLines} /> : null}
      {isRunning(shift) ? null : entries}
      {shift.kind === 'extra' ? <DeleteExtraShiftButton shift={shift} /> : null}
    </>
  );
}

interface ShiftDetailScreenProps {
  shiftId: string;
}

export function ShiftDetailScreen({ shiftId }: ShiftDetailScreenProps) {
  const { t } = useTranslation();
  const query = useShiftDetail(shiftId);
  const startShift = useStartShift();
  const shift = query.data?.shift;
  const canStart = useClockSelector((now) => shift !== undefined && canStartShift(shift, now));
  // The end button replaces the start button, so the second half of a double tap would end the shift.
  const guardFooterPress = useDoubleTapGuard();

  const footer =
    shift?.plan && isRunning(shift) ? (
      <EndShiftButton shift={shift} plan={shift.plan} guardPress={guardFooterPress} />
    ) : shift && canStart ? (
      <Button
        size="large"
        icon={Play}
        label={t('shifts.actions.start')}
        onPress={() => guardFooterPress(() => startShift(shift.id))}
      />
    ) : null;

  // Starting and ending reorder the sections, so the key resets the scroll position to the counters or the summary.
  return (
    <Screen
      key={shift && isRunning(shift) ? 'running' : 'idle'}
      title={shift ? formatDateWithWeekday(shift.date) : t('shifts.detail.title')}
      footer={footer}
    >
      <QueryState query={query}>
        {(detail) => (detail ? <ShiftSections key={detail.shift.id} detail={detail} /> : <NotFoundState />)}
      </QueryState>
    </Screen>
  );
}
