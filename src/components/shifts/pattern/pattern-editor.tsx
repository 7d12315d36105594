import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { DateTimeField } from '@/components/common/date-time-field';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { IsoDate } from '@/lib/berlin-time';
import { formatDate, joinDetails } from '@/lib/format';
import type { CalendarSettings } from '@/models/shifts/calendar';
import { canAddSecondShift, createCycleDraft } from '@/models/shifts/cycle-draft';
import { describePattern } from '@/models/shifts/labels';
import { listActiveTypes } from '@/models/shifts/shift-type';
import { getNextValidFrom } from '@/models/shifts/versions';

import { FormExit } from '../parts/form-exit';
import { VersionHistory } from '../parts/version-history';
import { CycleGrid } from './cycle-grid';
import { CycleKeypad } from './cycle-keypad';
import { PatternPreview } from './pattern-preview';

interface PatternEditorProps {
  settings: CalendarSettings;
}

export function PatternEditor({ settings }: PatternEditorProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const today = useToday();
  const isWide = useIsWideLayout();
  const [initialPattern] = useState(settings.patterns.at(-1) ?? { cycle: [], cycleStart: today });
  const [draft, setDraft] = useState(createCycleDraft(initialPattern.cycle));
  const [cycleStart, setCycleStart] = useState(initialPattern.cycleStart);
  const [chosenValidFrom, setChosenValidFrom] = useState<IsoDate | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const saveCommand = useCommand(shifts.savePattern, { onSuccess: () => setIsSaved(true) });

  const { cycle } = draft;
  const isFirstPattern = settings.patterns.length === 0;
  const validFrom = isFirstPattern ? cycleStart : (chosenValidFrom ?? getNextValidFrom(settings.patterns, today));
  const pattern = { validFrom, cycleStart, cycle };
  const lengthText = cycle.length > 0 && t('shifts.absence.dayCount', { count: cycle.length });

  const footer = (
    <View className={isWide ? 'flex-row items-end gap-4' : 'gap-2'}>
      <View className={isWide ? 'flex-1 gap-2' : 'gap-2'}>
        <CycleKeypad draft={draft} cycleStart={cycleStart} types={listActiveTypes(settings.types)} onEdit={setDraft} />
      </View>
      <Button
        size="large"
        label={t('shifts.pattern.save')}
        isDisabled={cycle.length === 0}
        isLoading={saveCommand.isPending}
        onPress={() => saveCommand.run(pattern)}
      />
    </View>
  );

  return (
    <Screen title={t('shifts.pattern.title')} footer={footer}>
      <Section
        title={joinDetails(t(isFirstPattern ? 'shifts.pattern.firstCycle' : 'shifts.pattern.cycle'), lengthText)}
      >
        <DateTimeField
          className="my-2"
          mode="date"
          label={t('shifts.pattern.cycleStart')}
          value={cycleStart}
          onChange={setCycleStart}
        />
        <Text variant="secondary">{t('shifts.pattern.cycleHint')}</Text>
        <CycleGrid
          draft={draft}
          cycleStart={cycleStart}
          types={settings.types}
          onSelectDay={(index) => setDraft(createCycleDraft(cycle, index))}
        />
        <ChipRow>
          <Chip
            label={t('shifts.pattern.doubleShift')}
            isSelected={draft.isAddingSecondShift}
            isDisabled={!canAddSecondShift(draft)}
            onPress={() => setDraft({ ...draft, isAddingSecondShift: !draft.isAddingSecondShift })}
          />
          <Chip
            label={t('shifts.pattern.clear')}
            isDisabled={cycle.length === 0}
            onPress={() => setDraft(createCycleDraft([]))}
          />
          <Chip
            isAccent
            icon={Plus}
            label={t('shifts.types.addShort')}
            accessibilityLabel={t('shifts.types.add')}
            onPress={() => router.navigate('/shifts/types/new')}
          />
        </ChipRow>
      </Section>
      {isFirstPattern ? null : (
        <DateTimeField
          mode="date"
          label={t('shifts.fields.validFrom')}
          hint={t('shifts.pattern.validFromHint')}
          value={validFrom}
          onChange={setChosenValidFrom}
        />
      )}
      {!isFirstPattern && validFrom < today && !isSaved ? (
        <Banner message={t('shifts.pattern.backdated', { date: formatDate(validFrom) })} />
      ) : null}
      {cycle.length > 0 ? <PatternPreview pattern={pattern} settings={settings} today={today} /> : null}
      <VersionHistory
        versions={settings.patterns}
        describeVersion={(version) => describePattern(version, settings.types)}
        deleteVersion={shifts.deletePattern}
      />
      <FormExit
        hasChanges={cycle !== initialPattern.cycle || cycleStart !== initialPattern.cycleStart}
        isSaved={isSaved}
      />
    </Screen>
  );
}
