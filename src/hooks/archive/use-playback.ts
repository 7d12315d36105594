import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 100;

export interface Playback {
  timestampMs: number;
  isPlaying: boolean;
  /** Pauses at `timestampMs`, limited to the playback's range. */
  seekTo(timestampMs: number): void;
  /** Restarts from the beginning when the end was reached. */
  togglePlaying(): void;
}

/** Moves a time from `startMs` to `endMs`, `rate` times as fast as real time. */
export function usePlayback(startMs: number, endMs: number, rate: number): Playback {
  const [timestampMs, setTimestampMs] = useState(startMs);
  const [isStarted, setIsStarted] = useState(false);
  const isPlaying = isStarted && timestampMs < endMs;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(
      () => setTimestampMs((previous) => Math.min(endMs, previous + FRAME_INTERVAL_MS * rate)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, endMs, rate]);

  return {
    timestampMs,
    isPlaying,
    seekTo(targetMs) {
      setIsStarted(false);
      setTimestampMs(Math.max(startMs, Math.min(endMs, targetMs)));
    },
    togglePlaying() {
      if (timestampMs >= endMs) setTimestampMs(startMs);
      setIsStarted(!isPlaying);
    },
  };
}
