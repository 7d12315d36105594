import { useEffect, useState } from 'react';

import type { BaseStyle } from '@/api/maps/map-view';
import type { TileStatus } from '@/models/maps/tile-status';

/** The SDK draws none of the app's layers until a style has loaded, and a weak connection can take minutes to fail. */
export const STYLE_TIMEOUT_MS = 8000;

type LoadingState = 'styleLoading' | Exclude<TileStatus, 'tokenMissing'>;

interface TileLoading {
  status: TileStatus;
  handleStyleLoad(): void;
  /** The SDK's event also fires for single tiles and carries no status code. */
  handleError(): void;
}

/** Derives the status of `baseStyle` from the SDK's events. Each change of `baseStyle` starts a new attempt. */
export function useTileLoading(baseStyle: BaseStyle): TileLoading {
  const [state, setState] = useState<LoadingState>('styleLoading');
  const [requestedStyle, setRequestedStyle] = useState(baseStyle);
  if (requestedStyle !== baseStyle) {
    setRequestedStyle(baseStyle);
    setState('styleLoading');
  }

  useEffect(() => {
    const timer = state === 'styleLoading' ? setTimeout(() => setState('styleFailed'), STYLE_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [state, baseStyle]);

  return {
    status: state === 'styleLoading' ? 'available' : state,
    handleStyleLoad: () => setState((previous) => (previous === 'styleLoading' ? 'available' : previous)),
    handleError: () =>
      setState((previous) =>
        previous === 'styleLoading' || previous === 'styleFailed' ? 'styleFailed' : 'tilesFailed',
      ),
  };
}
