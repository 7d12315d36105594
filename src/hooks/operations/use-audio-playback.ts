import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';

export interface AudioPlayback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback(): void;
}

/** Plays the stored file at `path`. Unmounting, or starting another file, stops it. */
export function useAudioPlayback(path: string): AudioPlayback {
  const { t } = useTranslation();
  const { audioPlayer, fileStore } = useDependencies();
  const showToast = useShowToast();
  const { playbackStore } = useServices().operations;
  const playerId = useId();
  const isPlaying = useStore(playbackStore, (state) => state.playerId === playerId);
  const [positionMs, setPositionMs] = useState(0);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    function handleEnd(): void {
      playbackStore.setState((state) => (state.playerId === playerId ? { playerId: null } : state));
    }
    function handleError(): void {
      handleEnd();
      showToast({ message: t('operations.errors.playbackFailed'), isError: true });
    }
    const playback = audioPlayer
      .startPlayback(fileStore.getUri(path), {
        onProgress: setPositionMs,
        onEnd: handleEnd,
        onError: handleError,
      })
      .catch(handleError);
    return () => void playback.then((running) => running?.stop());
  }, [isPlaying, path, audioPlayer, fileStore, playbackStore, playerId, showToast, t]);

  function togglePlayback(): void {
    setPositionMs(0);
    playbackStore.setState({ playerId: isPlaying ? null : playerId });
  }

  return { isPlaying, positionMs: isPlaying ? positionMs : 0, togglePlayback };
}
