import { router } from 'expo-router';

import { useDependencies, useServices } from '@/hooks/use-app';
import { type Command, useCommand } from '@/hooks/use-command';
import type { OperationStart } from '@/services/operations/lifecycle-service';

/** Starts an operation and opens it. While another one is active, its screen asks what to do with the new address. */
export function useStartOperation(): Command<OperationStart> {
  const { operations } = useServices();
  const { haptics } = useDependencies();

  async function startOperation(start: OperationStart): Promise<Record<string, string>> {
    if (operations.activeStore.getState().operation !== null) {
      return { nextAddress: JSON.stringify(start.address), nextTemplateId: start.templateId ?? '' };
    }
    await operations.startOperation(start);
    haptics.playFeedback('success');
    return {};
  }

  return useCommand(startOperation, {
    onSuccess(params) {
      if (router.canDismiss()) {
        router.dismissAll();
      }
      router.push({ pathname: '/operations/active', params });
    },
  });
}
