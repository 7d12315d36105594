import { useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

const FRAME_INTERVAL_MS = 100;

export interface Playback {
  /** Read it with `usePlaybackTime`, in the smallest component that shows it. */
  timeStore: StoreApi<{ timestampMs: number }>;
  isPlaying: boolean;
  /** Pauses at `timestampMs`, limited to the playback's range. */
  seekTo(timestampMs: number): void;
  /** Restarts from the beginning when the end was reached. */
  togglePlaying(): void;
}

/** Moves a time from `startMs` to `endMs`, `rate` times as fast as real time. A frame does not re-render the caller. */
export function usePlayback(startMs: number, endMs: number, rate: number): Playback {
  const [timeStore] = useState(() => createStore(() => ({ timestampMs: startMs })));
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      const timestampMs = Math.min(endMs, timeStore.getState().timestampMs + FRAME_INTERVAL_MS * rate);
      timeStore.setState({ timestampMs });
      if (timestampMs === endMs) setIsPlaying(false);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timeStore, isPlaying, endMs, rate]);

  return {
    timeStore,
    isPlaying,
    seekTo(targetMs) {
      setIsPlaying(false);
      timeStore.setState({ timestampMs: Math.max(startMs, Math.min(endMs, targetMs)) });
    },
    togglePlaying() {
      if (timeStore.getState().timestampMs >= endMs) timeStore.setState({ timestampMs: startMs });
      setIsPlaying(!isPlaying);
    },
  };
}

export function usePlaybackTime({ timeStore }: Playback): number {
  return useStore(timeStore, (state) => state.timestampMs);
}
