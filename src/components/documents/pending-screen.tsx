import type { UseQueryResult } from '@tanstack/react-query';

import { NotFoundState, QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';

interface PendingScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** Stands in for a screen whose `query` is loading, failed or found nothing. */
export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => <NotFoundState />}</QueryState>
    </Screen>
  );
}
