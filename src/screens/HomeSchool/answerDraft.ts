import { useDraftValue } from '../../offline/drafts';
import { normalizeText } from '../../rules/text';

export interface AnswerValues {
  answer: string;
}

export const buildAnswerDraftKey = (submissionId: string) => `answer:${submissionId}`;

/** Returns the draft's text if it differs from `sentAnswer`, and else an empty string. */
export function useUnsentAnswer(submissionId: string, sentAnswer = '') {
  const draft = useDraftValue<Partial<AnswerValues>>(buildAnswerDraftKey(submissionId));
  const text = normalizeText(draft?.answer ?? '');
  return text === sentAnswer ? '' : text;
}
