import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { createLatestValueWriter } from '@/lib/latest-value-writer';

export interface Autosave {
  /** The failure of the last save; null when everything is stored. */
  error: unknown;
  /** Resolves once the form's values are stored. */
  flush(): Promise<void>;
}

/** Saves `form` at every change, and reloads other screens' queries on unmount. Only the first `save` is used. */
export function useAutosave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<void>,
): Autosave {
  const queryClient = useQueryClient();
  const [error, setError] = useState<unknown>(null);
  const [writer] = useState(() =>
    createLatestValueWriter(async (values: Values) => {
      await save(values);
      setError(null);
    }),
  );
  const { subscribe } = form;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => void writer.write(values).catch(setError),
    });
    return () => {
      unsubscribe();
      void writer
        .flush()
        .catch(setError)
        .then(() => queryClient.invalidateQueries());
    };
  }, [subscribe, writer, queryClient]);

  return { error, flush: writer.flush };
}
