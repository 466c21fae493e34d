import { useState } from 'react';
import { create } from 'zustand';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { refreshTopics } from '../../../offline/queryCache';
import { inviteSessionParents, type InvitationResult } from '../../../services/sessions';
import { OFFICE_TOPICS } from '../queries';

interface RunProgress {
  doneCount: number;
  totalCount: number;
}

/** By session id. A run outlives its screen, and a second one would email the same parents. */
const useProgressStore = create<Record<string, RunProgress | undefined>>(() => ({}));

/** Invites a session's uninvited parents. `progress` is defined while any screen is doing so. */
export function useInvitationRun(sessionId: string) {
  const progress = useProgressStore((progressById) => progressById[sessionId]);
  const [results, setResults] = useState<InvitationResult[]>([]);
  const { mutate } = useApiMutation({
    async send(totalCount: number) {
      function reportResults(resultsSoFar: InvitationResult[]) {
        setResults(resultsSoFar);
        useProgressStore.setState({ [sessionId]: { doneCount: resultsSoFar.length, totalCount } });
      }
      reportResults([]);
      try {
        await inviteSessionParents(sessionId, reportResults);
      } finally {
        // An interrupted run has also invited some parents.
        await refreshTopics(OFFICE_TOPICS);
        useProgressStore.setState({ [sessionId]: undefined });
      }
    },
  });
  return { progress, results, startRun: mutate };
}
