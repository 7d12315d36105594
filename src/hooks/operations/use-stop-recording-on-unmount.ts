import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

/** Saves a running recording when the user leaves the screen that shows it. */
export function useStopRecordingOnUnmount(): void {
  const { recorder } = useServices().operations;
  const stopRecording = useCommand(recorder.stopRecording);
  const handleUnmount = useEffectEvent(() => {
    if (recorder.store.getState().recording !== null) {
      stopRecording.run();
    }
  });
  useEffect(() => () => handleUnmount(), []);
}
