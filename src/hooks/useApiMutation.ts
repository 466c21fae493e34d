import { useMutation } from '@tanstack/react-query';

import { showFailure, showSuccess } from '../components/feedback';
import { refreshTopics, type RefreshTopic } from '../offline/queryCache';

interface ApiMutationOptions<Input, Result> {
  send: (input: Input) => Promise<Result>;
  refreshes?: readonly RefreshTopic[];
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => void;
  /** Set when the screen shows the error beside a field, in place of a toast. */
  isErrorInline?: boolean;
}

/** A write that needs a connection. It reports its outcome and reloads the affected queries. */
export function useApiMutation<Input = void, Result = unknown>(
  options: ApiMutationOptions<Input, Result>
) {
  const { send, refreshes = [], successMessage, onSuccess, isErrorInline } = options;
  return useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: (result, input) => {
      if (successMessage) showSuccess(successMessage);
      onSuccess?.(result, input);
      void refreshTopics(refreshes);
    },
    onError: (error) => {
      if (!isErrorInline) showFailure(error);
    },
  });
}
