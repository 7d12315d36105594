import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeDialog } from '@/components/common/date-time-field';
import { PromptDialog } from '@/components/common/prompt-dialog';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useDependencies } from '@/hooks/use-app';
import { MINUTE_MS } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import { resolveOffenceTime } from '@/models/operations/offence-time';
import type { Offence, Operation } from '@/models/operations/operation';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

const MINUTES_AGO = [2, 5, 10];

interface OffenceSheetProps {
  operation: Operation;
  onClose(): void;
}

/** Every choice is saved at once. */
export function OffenceSheet({ operation, onClose }: OffenceSheetProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [openDialog, setOpenDialog] = useState<'reason' | 'time' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const updateOffence = useOperationCommand(
    (operations, changes: Partial<Offence>) => operations.updateOffence(operation.id, changes),
    closeDialog,
  );
  const { reason, offenceAt } = operation;
  const reasons = t('operations.offence.reasons', { returnObjects: true });
  const customReason = reasons.includes(reason) ? '' : reason;
  const getNowMs = () => clock.getNow().getTime();

  return (
    <>
      <Sheet isOpen title={t('operations.offence.title')} onClose={onClose}>
        <Section title={t('operations.offence.reason')}>
          <ChipRow>
            {reasons.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === reason}
                onPress={() => updateOffence.run({ reason: option === reason ? '' : option })}
              />
            ))}
            <Chip
              icon={Pencil}
              label={customReason || t('operations.offence.otherReason')}
              isSelected={customReason ? true : undefined}
              onPress={() => setOpenDialog('reason')}
            />
          </ChipRow>
        </Section>
        <Section title={t('operations.offence.time')}>
          <ChipRow>
            {MINUTES_AGO.map((minutes) => (
              <Chip
                key={minutes}
                label={t('operations.offence.minutesAgo', { minutes })}
                onPress={() =>
                  updateOffence.run({ offenceAt: new Date(getNowMs() - minutes * MINUTE_MS).toISOString() })
                }
              />
            ))}
            <Chip
              icon={Clock}
              label={
                offenceAt
                  ? t('common.units.clockTime', { value: formatTime(offenceAt) })
                  : t('operations.offence.exactTime')
              }
              isSelected={offenceAt ? true : undefined}
              onPress={() => setOpenDialog('time')}
            />
            {offenceAt ? (
              <Chip label={t('operations.offence.clearTime')} onPress={() => updateOffence.run({ offenceAt: null })} />
            ) : null}
          </ChipRow>
        </Section>
        <Button size="large" label={t('common.actions.done')} onPress={onClose} className="mt-1" />
      </Sheet>
      <PromptDialog
        isOpen={openDialog === 'reason'}
        title={t('operations.offence.otherReason')}
        field={{ label: t('operations.offence.reason'), maxLength: MAX_TEXT_LENGTHS.reason }}
        initialText={customReason}
        confirmLabel={t('common.actions.apply')}
        onSubmit={(text) => updateOffence.run({ reason: text })}
        onCancel={closeDialog}
      />
      {openDialog === 'time' ? (
        <DateTimeDialog
          mode="time"
          label={t('operations.offence.time')}
          value={formatTime(offenceAt ?? operation.startedAt)}
          onChange={(time) => {
            closeDialog();
            updateOffence.run({ offenceAt: resolveOffenceTime(time, getNowMs()) });
          }}
          onCancel={closeDialog}
        />
      ) : null}
    </>
  );
}
