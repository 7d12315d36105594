import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { getUserMessage } from '@/lib/errors';

import { useShowToast } from './use-app';

interface CommandOptions<Input, Result> {
  onSuccess?(result: Result, input: Input): void;
  /** Replaces the error toast, for a screen that shows the error itself. */
  onError?(error: Error): void;
}

export interface Command<Input> {
  run(input: Input): void;
  isPending: boolean;
  error: Error | null;
}

/**
 * Runs a user action that writes. A repeated call with equal input is ignored while the first is pending,
 * a failure shows its cause, and every query that is not `staleTime: 'static'` reloads afterwards.
 */
export function useCommand<Input = void, Result = unknown>(
  execute: (input: Input) => Promise<Result>,
  options: CommandOptions<Input, Result> = {},
): Command<Input> {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const pendingInputs = useRef(new Set<string | undefined>());

  const { mutate, isPending, error } = useMutation({
    mutationFn: execute,
    onSuccess: (result, input) => options.onSuccess?.(result, input),
    onError: options.onError ?? ((cause) => showToast({ message: getUserMessage(cause), isError: true })),
    async onSettled(_result, _error, input) {
      await queryClient.invalidateQueries();
      pendingInputs.current.delete(JSON.stringify(input));
    },
  });

  function run(input: Input): void {
    const inputKey = JSON.stringify(input);
    if (!pendingInputs.current.has(inputKey)) {
      pendingInputs.current.add(inputKey);
      mutate(input);
    }
  }

  return { run, isPending, error };
}
