import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

/** Saves a running recording when its screen is closed or covered, so that the microphone is never on unseen. */
export function useStopRecordingOnLeave(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const { recorder } = useServices().operations;
  const stopRecording = useCommand(recorder.stopRecording, {
    onSuccess: () => showToast({ message: t('operations.audio.savedOnLeave') }),
  });
  const handleLeave = useEffectEvent(() => {
    if (recorder.store.getState().recording !== null) {
      stopRecording.run();
    }
  });
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);
}
