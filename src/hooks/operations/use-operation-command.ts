import { useDependencies, useServices } from '@/hooks/use-app';
import { type Command, useCommand } from '@/hooks/use-command';
import type { OperationServices } from '@/services/operations';

/** A `useCommand` on the operation services that confirms success with haptics, for use without looking. */
export function useOperationCommand<Input = void, Result = unknown>(
  execute: (operations: OperationServices, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): Command<Input> {
  const { operations } = useServices();
  const { haptics } = useDependencies();
  return useCommand((input: Input) => execute(operations, input), {
    onSuccess(result, input) {
      haptics.playFeedback('success');
      onSuccess?.(result, input);
    },
  });
}
