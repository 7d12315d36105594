import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/banner';
import { ConfirmDialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { formatStopwatch } from '@/lib/format';
import type { SubjectRef } from '@/models/operations/description';

interface StopButtonProps {
  startedAtMs: number;
}

function StopButton({ startedAtMs }: StopButtonProps) {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, useNow(500).getTime() - startedAtMs);
  const stopRecording = useOperationCommand((operations) => operations.recorder.stopRecording());
  return (
    <Button
      variant="destructive"
      icon={Square}
      label={formatStopwatch(elapsedMs)}
      accessibilityLabel={t('operations.audio.stop')}
      onPress={stopRecording.run}
      className="min-w-28"
    />
  );
}

interface RecordButtonProps {
  operationId: string;
  subject: SubjectRef;
}

export function RecordButton({ operationId, subject }: RecordButtonProps) {
  const { t } = useTranslation();
  const { recorder, preferences } = useServices().operations;
  const { permission, recording, hasUnsavedClip } = useStore(recorder.store);
  const [isConsentNoteOpen, setIsConsentNoteOpen] = useState(false);
  const startRecording = useOperationCommand(() => recorder.startRecording(operationId, subject));

  function handleConsentNoteRead(): void {
    preferences.setState({ hasSeenConsentNote: true });
    setIsConsentNoteOpen(false);
    startRecording.run();
  }

  return recording ? (
    <StopButton startedAtMs={recording.startedAtMs} />
  ) : (
    <>
      <IconButton
        variant="inset"
        icon={permission === 'denied' ? MicOff : Mic}
        label={t('operations.audio.start')}
        isDisabled={permission === 'denied' || hasUnsavedClip}
        onPress={() => (preferences.getState().hasSeenConsentNote ? startRecording.run() : setIsConsentNoteOpen(true))}
        className="rounded-xl"
      />
      <ConfirmDialog
        isOpen={isConsentNoteOpen}
        title={t('operations.audio.consentTitle')}
        message={t('operations.audio.consentMessage')}
        confirmLabel={t('operations.audio.consentConfirm')}
        onConfirm={handleConsentNoteRead}
        onCancel={() => setIsConsentNoteOpen(false)}
      />
    </>
  );
}

/** Explains why the record button is greyed out. */
export function RecordingProblem() {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { recorder } = useServices().operations;
  const { permission, hasUnsavedClip } = useStore(recorder.store);
  const saveRecording = useOperationCommand(() => recorder.stopRecording());
  const discardRecording = useOperationCommand(() => recorder.discardRecording());

  if (hasUnsavedClip) {
    return (
      <>
        <Banner
          tone="error"
          message={t('operations.audio.unsaved')}
          action={{ label: t('common.actions.retry'), onPress: saveRecording.run }}
        />
        <Button variant="link" label={t('operations.audio.discard')} onPress={discardRecording.run} />
      </>
    );
  }
  return permission === 'denied' ? (
    <Banner
      icon={MicOff}
      message={t('operations.audio.denied')}
      action={{ label: t('common.actions.openSettings'), onPress: links.openSystemSettings }}
    />
  ) : null;
}
