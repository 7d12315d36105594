import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { PanelScrollView, PanelTextField } from '@/components/operations/active/panel-parts';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useDescriptionDraft } from '@/hooks/operations/use-description-draft';
import { useDraft } from '@/hooks/operations/use-draft';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useServices } from '@/hooks/use-app';
import { EMPTY_DESCRIPTION, FIRST_SUSPECT, isSameDescription, isSameSubject } from '@/models/operations/description';
import { type DescriptionDraft, getDescriptionDraftKey } from '@/models/operations/drafts';
import type { OperationRecord } from '@/models/operations/operation-record';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

import { DoubleTapBoundary } from '../double-tap-boundary';
import { AttributeFields } from './attribute-fields';
import { RadioMessageSheet } from './radio-message-sheet';
import { RecordButton, RecordingProblem } from './recording-controls';
import { SubjectChips } from './subject-chips';
import { VersionCard } from './version-card';

interface DescriptionTabProps {
  record: OperationRecord;
}

export function DescriptionTab({ record: { operation, subjects } }: DescriptionTabProps) {
  const { t } = useTranslation();
  const [isRadioMessageOpen, setIsRadioMessageOpen] = useState(false);
  const isRecording = useStore(useServices().operations.recorder.store, (state) => state.recording !== null);
  const [subject = FIRST_SUSPECT, setSubject] = useDraft('subject');

  const versions = subjects.find((candidate) => isSameSubject(candidate, subject))?.versions ?? [];
  const savedContent = versions.at(-1) ?? EMPTY_DESCRIPTION;
  const [content, updateContent] = useDescriptionDraft(subject, savedContent);
  const saveDescription = useOperationCommand(
    (operations, draft: DescriptionDraft) =>
      operations.saveDescription(operation.id, draft.subject, { content: draft.content }),
    () => Keyboard.dismiss(),
  );
  const [latestCard, ...earlierCards] = versions
    .map((version, index) => (
      <VersionCard key={version.id} kind={subject.kind} version={version} previous={versions[index - 1]} />
    ))
    .reverse();

  function openRadioMessage(): void {
    Keyboard.dismiss();
    setIsRadioMessageOpen(true);
  }

  return (
    <>
      {/* A new version scrolls back to the top, where its card confirms the save. */}
      <PanelScrollView key={subjects.flatMap((described) => described.versions).length}>
        <SubjectChips subjects={subjects} selected={subject} onSelect={setSubject} />
        <RecordingProblem />
        <PanelTextField
          multiline
          isLabelHidden
          minLineCount={2}
          label={t('operations.description.text')}
          placeholder={t(`operations.description.placeholders.${subject.kind}`)}
          maxLength={MAX_TEXT_LENGTHS.description}
          value={content.text}
          onChangeText={(text) => updateContent({ text })}
        />
        {latestCard}
        <AttributeFields
          key={getDescriptionDraftKey(subject)}
          kind={subject.kind}
          attributes={content.attributes}
          onChange={updateContent}
        />
        {earlierCards.length > 0 ? (
          <View className="mt-2">
            <Section title={t('operations.description.history')}>{earlierCards}</Section>
          </View>
        ) : null}
      </PanelScrollView>
      <View className="flex-row items-center gap-2 border-t border-line px-4 py-2">
        <DoubleTapBoundary key={String(isRecording)}>
          <RecordButton operationId={operation.id} subject={subject} />
        </DoubleTapBoundary>
        <Button
          label={t('common.actions.save')}
          accessibilityLabel={t('operations.description.save')}
          isDisabled={isSameDescription(subject.kind, savedContent, content)}
          onPress={() => saveDescription.run({ subject, content })}
          className="flex-1 px-2"
        />
        {isRecording ? null : (
          <Button
            variant="secondary"
            label={t('operations.radioMessage.open')}
            isDisabled={subjects.length === 0}
            onPress={openRadioMessage}
            className="flex-1 px-2"
          />
        )}
      </View>
      <RadioMessageSheet isOpen={isRadioMessageOpen} subjects={subjects} onClose={() => setIsRadioMessageOpen(false)} />
    </>
  );
}
