import { useState } from 'react';

import { showFailure } from '../../../components/feedback';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { getAdapters, type SourceFile } from '../../../platform/adapters';
import { uploadRoster, WORKBOOK_MIME, type RosterResult } from '../../../services/roster';
import { OFFICE_TOPICS } from '../queries';

/** Android's file providers disagree on the type of a .csv file. The server checks the content. */
const ROSTER_MIME_TYPES = [
  WORKBOOK_MIME,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Picks a file and previews it with a dry run, then applies the same file. */
export function useRosterImport(sessionId: string) {
  const [outcome, setOutcome] = useState<{ file: SourceFile; result: RosterResult }>();
  const keepOutcome = (result: RosterResult, file: SourceFile) => setOutcome({ file, result });
  const preview = useApiMutation({
    send: (file: SourceFile) => uploadRoster(sessionId, file, true),
    isErrorInline: true,
    onSuccess: keepOutcome,
  });
  const application = useApiMutation({
    send: (file: SourceFile) => uploadRoster(sessionId, file, false),
    refreshes: OFFICE_TOPICS,
    onSuccess: keepOutcome,
  });

  async function pickFile() {
    const file = await getAdapters().picker.pickDocument(ROSTER_MIME_TYPES).catch(showFailure);
    if (!file) return;
    setOutcome(undefined);
    preview.mutate(file);
  }

  return { outcome, preview, application, pickFile };
}
