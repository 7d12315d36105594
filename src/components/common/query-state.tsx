import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { getUserMessage } from '@/lib/errors';

import { EmptyState } from './empty-state';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 3 }: SkeletonListProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="h-4 w-2/3 rounded-md bg-inset" />
          <View className="h-3 w-2/5 rounded-md bg-inset" />
        </Card>
      ))}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.errors.title')}
      message={getUserMessage(error)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('common.errors.notFoundTitle')} message={t('common.errors.notFoundMessage')} />
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with a retry button, or the data. A failed reload keeps the data and any form on it. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonList />;
}
