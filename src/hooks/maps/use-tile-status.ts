import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-app';
import type { TileStatus } from '@/models/maps/tile-status';

interface TileState {
  status: TileStatus;
  setStatus(status: TileStatus): void;
  /** The React key of the map view. A new view is the only way to make the SDK request a failed style again. */
  viewKey: number;
  reloadView(): void;
}

/** After a failure, the map tries again whenever the app returns to the foreground. */
export function useTileStatus(): TileState {
  const { appLifecycle } = useDependencies();
  const [status, setStatus] = useState<TileStatus>('available');
  const [viewKey, setViewKey] = useState(0);

  useEffect(() => {
    const hasFailed = status === 'tilesFailed' || status === 'styleFailed';
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground && hasFailed) {
        setViewKey((key) => key + 1);
      }
    });
  }, [appLifecycle, status]);

  return { status, setStatus, viewKey, reloadView: () => setViewKey(viewKey + 1) };
}
