import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/date-time-field';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CheckboxRow } from '@/components/ui/toggle-rows';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { ShiftTypeForm } from '@/models/shifts/forms';
import { createStarterTypeForms } from '@/models/shifts/shift-type-forms';

const INITIALLY_SELECTED_COUNT = 3;

/** The first step towards a pattern: the usual shift types, with the times of the user's station. */
export function StarterTypesScreen() {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const [drafts, setDrafts] = useState(() =>
    createStarterTypeForms().map((form, index) => ({ ...form, isSelected: index < INITIALLY_SELECTED_COUNT })),
  );
  const createCommand = useCommand(shifts.createShiftTypes);
  const selectedDrafts = drafts.filter(({ isSelected }) => isSelected);

  function updateDraft(name: string, changes: Partial<ShiftTypeForm & { isSelected: boolean }>): void {
    setDrafts(drafts.map((draft) => (draft.name === name ? { ...draft, ...changes } : draft)));
  }

  const continueButton = (
    <Button
      size="large"
      label={t('common.actions.continue')}
      isDisabled={selectedDrafts.length === 0}
      isLoading={createCommand.isPending}
      onPress={() => createCommand.run(selectedDrafts)}
    />
  );

  return (
    <Screen title={t('shifts.pattern.title')} footer={continueButton}>
      <Section title={t('shifts.pattern.starterTitle')}>
        <Text className="text-muted">{t('shifts.pattern.starterMessage')}</Text>
        {drafts.map(({ name, color, startTime, endTime, isSelected }) => (
          <Card key={name} stripeColor={color} className="py-0">
            <CheckboxRow
              title={name}
              value={isSelected}
              onChange={(value) => updateDraft(name, { isSelected: value })}
            />
            {isSelected ? (
              <View className="flex-row items-center gap-2 pb-4">
                <DateTimeField
                  isLabelHidden
                  className="flex-1"
                  mode="time"
                  label={t('shifts.pattern.starterTime', { field: t('shifts.fields.start'), name })}
                  value={startTime}
                  onChange={(time) => updateDraft(name, { startTime: time })}
                />
                <Text aria-hidden className="text-muted">
                  –
                </Text>
                <DateTimeField
                  isLabelHidden
                  className="flex-1"
                  mode="time"
                  label={t('shifts.pattern.starterTime', { field: t('shifts.fields.end'), name })}
                  value={endTime}
                  onChange={(time) => updateDraft(name, { endTime: time })}
                />
              </View>
            ) : null}
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
