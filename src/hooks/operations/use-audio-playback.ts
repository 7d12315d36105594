import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies, useShowToast } from '@/hooks/use-app';

export interface AudioPlayback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback(): void;
}

/** Plays the stored file at `path`. Unmounting stops it. */
export function useAudioPlayback(path: string): AudioPlayback {
  const { t } = useTranslation();
  const { audioPlayer, fileStore } = useDependencies();
  const showToast = useShowToast();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    function handleError(): void {
      setIsPlaying(false);
      showToast({ message: t('operations.errors.playbackFailed'), isError: true });
    }
    const playback = audioPlayer
      .startPlayback(fileStore.getUri(path), {
        onProgress: setPositionMs,
        onEnd: () => setIsPlaying(false),
        onError: handleError,
      })
      .catch(handleError);
    return () => void playback.then((running) => running?.stop());
  }, [isPlaying, path, audioPlayer, fileStore, showToast, t]);

  function togglePlayback(): void {
    setPositionMs(0);
    setIsPlaying(!isPlaying);
  }

  return { isPlaying, positionMs: isPlaying ? positionMs : 0, togglePlayback };
}
