import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/common/empty-state';
import { ErrorState, SkeletonList } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { useActiveOperation, useOperationRecord } from '@/hooks/operations/use-operation';
import { useServices } from '@/hooks/use-app';
import type { Operation } from '@/models/operations/operation';
import type { OperationStart } from '@/services/operations/lifecycle-service';

import { ActiveOperationLayout } from './active-operation-layout';
import { NextOperationDialog } from './next-operation-dialog';

interface OperationLoaderProps {
  operation: Operation;
}

function OperationLoader({ operation }: OperationLoaderProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useOperationRecord(operation.id);
  return data ? (
    <ActiveOperationLayout record={{ ...data, operation }} />
  ) : (
    <Screen title={t('operations.screen.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}

interface ActiveOperationScreenProps {
  /** An operation that the user tried to start while this one is active. */
  next: OperationStart | null;
}

export function ActiveOperationScreen({ next }: ActiveOperationScreenProps) {
  const { t } = useTranslation();
  const { activeStore } = useServices().operations;
  const isLoaded = useStore(activeStore, (state) => state.isLoaded);
  const activeOperation = useActiveOperation();

  // An operation that has just ended stays on the screen during the transition to its log.
  const [operation, setOperation] = useState(activeOperation);
  if (activeOperation !== null && activeOperation !== operation) {
    setOperation(activeOperation);
  }

  useEffect(() => activeStore.setState({ isReopenPending: false }), [activeStore, isLoaded]);

  if (operation === null) {
    return (
      <Screen title={t('operations.screen.title')}>
        {isLoaded ? (
          <EmptyState
            icon={Siren}
            title={t('operations.screen.noneTitle')}
            message={t('operations.screen.noneMessage')}
            action={{ label: t('operations.screen.start'), onPress: () => router.replace('/search?mode=operation') }}
          />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  return (
    <>
      <OperationLoader key={operation.id} operation={operation} />
      {next ? (
        <NextOperationDialog
          operation={operation}
          next={next}
          onClose={() => router.setParams({ nextAddress: undefined, nextTemplateId: undefined })}
        />
      ) : null}
    </>
  );
}
