import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PanelScrollView, PanelTextField, TimedRow } from '@/components/operations/active/panel-parts';
import { Section } from '@/components/ui/section';
import { useDraft } from '@/hooks/operations/use-draft';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { OperationNotes } from '@/models/operations/operation';
import type { OperationRecord } from '@/models/operations/operation-record';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

import { QuickEventChips } from './quick-event-chips';

/** The width of the longer label. With larger text, the two fields are stacked. */
const MIN_REFERENCE_WIDTH = 125;

interface NotesTabProps {
  record: OperationRecord;
}

export function NotesTab({ record: { operation, events } }: NotesTabProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft('notes');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The draft is the command's input only so that a changed draft does not count as a repeated call.
  const saveNotes = useCommand<typeof draft>(useServices().operations.saveNoteDraft);

  // An unmounted field gets no blur event.
  const saveOnUnmount = useEffectEvent(() => saveNotes.run(draft));
  useEffect(() => () => saveOnUnmount(), []);

  function getFieldProps(name: keyof OperationNotes) {
    return {
      label: t(`operations.notes.${name}`),
      value: draft?.[name] ?? operation[name],
      onChangeText: (text: string) => setDraft({ ...draft, [name]: text }),
      onBlur: () => saveNotes.run(draft),
    };
  }

  return (
    <PanelScrollView>
      {isKeyboardVisible ? null : <QuickEventChips operationId={operation.id} />}
      <View className="flex-row flex-wrap gap-3">
        {(['fileRef', 'caseNumber'] as const).map((name) => (
          <View key={name} className="flex-1" style={{ minWidth: MIN_REFERENCE_WIDTH * PixelRatio.getFontScale() }}>
            <PanelTextField
              {...getFieldProps(name)}
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="done"
              maxLength={MAX_TEXT_LENGTHS.reference}
            />
          </View>
        ))}
      </View>
      <PanelTextField
        {...getFieldProps('notes')}
        multiline
        minLineCount={4}
        placeholder={t('operations.notes.placeholder')}
        maxLength={MAX_TEXT_LENGTHS.notes}
      />
      {events.length > 0 ? (
        <View className="mt-2">
          <Section title={t('operations.notes.events')}>
            {events.toReversed().map((event) => (
              <TimedRow key={event.id} time={event.occurredAt} text={t(`operations.events.kinds.${event.kind}`)} />
            ))}
          </Section>
        </View>
      ) : null}
    </PanelScrollView>
  );
}
