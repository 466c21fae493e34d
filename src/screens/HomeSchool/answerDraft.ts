import { useDraftValue } from '../../offline/drafts';

export interface AnswerValues {
  answer: string;
}

export const buildAnswerDraftKey = (submissionId: string) => `answer:${submissionId}`;

/** Returns the text that was typed and not sent, or an empty string. */
export function useAnswerDraftText(submissionId: string) {
  return useDraftValue<AnswerValues>(buildAnswerDraftKey(submissionId))?.answer.trim() ?? '';
}
