import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Clears the server's refusal at the next edit, since it describes the values that were sent. */
export function useErrorReset<Values extends FieldValues>(
  { subscribe }: UseFormReturn<Values>,
  { isError, reset }: { isError: boolean; reset: () => void }
) {
  useEffect(() => {
    if (!isError) return undefined;
    return subscribe({ formState: { values: true }, callback: ({ name }) => name && reset() });
  }, [subscribe, isError, reset]);
}
