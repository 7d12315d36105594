import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from './query-state';
import { ScreenFrame } from './screen';
import { BackButton } from './screen-header';

/** Every route file re-exports this, so that a failing screen leaves the others and tracking running. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <ScreenFrame>
      <BackButton />
      <ErrorState error={error} onRetry={retry} />
    </ScreenFrame>
  );
}
