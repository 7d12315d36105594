import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/date-time-field';
import { Dialog } from '@/components/common/dialog';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Field, fieldBoxStyle } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { RadioRow, SwitchRow } from '@/components/ui/toggle-rows';
import { useCalendarSettings } from '@/hooks/shifts/use-shift-queries';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { IsoDate } from '@/lib/berlin-time';
import { FEDERAL_STATES, type FederalState, type HolidayRegionVersion, LOCAL_HOLIDAYS } from '@/models/shifts/holidays';
import { EARLIEST_DATE } from '@/models/shifts/versions';

interface StateChangeDialogProps {
  state: FederalState;
  onConfirm(validFrom: IsoDate): void;
  onClose(): void;
}

function StateChangeDialog({ state, onConfirm, onClose }: StateChangeDialogProps) {
  const { t } = useTranslation();
  const [validFrom, setValidFrom] = useState(useToday());
  return (
    <Dialog isOpen title={t('shifts.region.changeTitle', { state: t(`shifts.states.${state}`) })} onClose={onClose}>
      <Text className="text-muted">{t('shifts.region.changeMessage')}</Text>
      <DateTimeField mode="date" label={t('shifts.fields.validFrom')} value={validFrom} onChange={setValidFrom} />
      <Button label={t('shifts.region.changeFromDate')} onPress={() => onConfirm(validFrom)} />
      <Button variant="secondary" label={t('shifts.region.changeAll')} onPress={() => onConfirm(EARLIEST_DATE)} />
      <Button variant="link" label={t('common.actions.cancel')} onPress={onClose} />
    </Dialog>
  );
}

interface LocalHolidaySwitchesProps {
  region: HolidayRegionVersion;
  onChange(region: HolidayRegionVersion): void;
}

function LocalHolidaySwitches({ region, onChange }: LocalHolidaySwitchesProps) {
  const { t } = useTranslation();
  return LOCAL_HOLIDAYS[region.state]?.map((holiday) => {
    const otherHolidays = region.localHolidays.filter((id) => id !== holiday);
    return (
      <SwitchRow
        key={holiday}
        title={t(`shifts.holidays.${holiday}`)}
        subtitle={t('shifts.region.localHoliday')}
        value={region.localHolidays.includes(holiday)}
        onChange={(isObserved) =>
          onChange({ ...region, localHolidays: isObserved ? [...otherHolidays, holiday] : otherHolidays })
        }
      />
    );
  });
}

interface FederalStateFieldProps {
  error?: string;
}

/** Shows the Bundesland with its local holidays, and saves each change at once. */
export function FederalStateField({ error }: FederalStateFieldProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const settings = useCalendarSettings().data;
  const [isOpen, setIsOpen] = useState(false);
  const [pendingState, setPendingState] = useState<FederalState | null>(null);
  const saveCommand = useCommand(shifts.saveHolidayRegion, { onSuccess: () => setPendingState(null) });
  const region = settings?.holidayRegions.at(-1);
  const label = t('shifts.region.state');
  const valueText = region ? t(`shifts.states.${region.state}`) : t('common.calendar.choose');

  function handleSelect(state: FederalState): void {
    setIsOpen(false);
    if (state === region?.state) {
      return;
    }
    // Once amounts exist, another state would change them.
    if (region && settings?.allowanceSchedules.length) {
      setPendingState(state);
    } else {
      saveCommand.run({ state, localHolidays: [], validFrom: EARLIEST_DATE });
    }
  }

  return (
    <View>
      <Field label={label} hint={t('shifts.region.stateHint')} error={error}>
        <Pressable
          aria-label={`${label}: ${valueText}`}
          className={fieldBoxStyle({ isInvalid: Boolean(error) })}
          onPress={() => setIsOpen(true)}
        >
          <Text className={region ? 'flex-1' : 'flex-1 text-muted'}>{valueText}</Text>
          <Icon as={ChevronDown} size={18} color="muted" />
        </Pressable>
      </Field>
      {region ? <LocalHolidaySwitches region={region} onChange={saveCommand.run} /> : null}
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {FEDERAL_STATES.map((state) => (
            <RadioRow
              key={state}
              title={t(`shifts.states.${state}`)}
              value={state === region?.state}
              onChange={() => handleSelect(state)}
            />
          ))}
        </View>
      </Sheet>
      {pendingState ? (
        <StateChangeDialog
          state={pendingState}
          onConfirm={(validFrom) => saveCommand.run({ state: pendingState, localHolidays: [], validFrom })}
          onClose={() => setPendingState(null)}
        />
      ) : null}
    </View>
  );
}
