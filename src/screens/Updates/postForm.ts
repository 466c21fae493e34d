import * as yup from 'yup';

import { buildTextSchema } from '../../components/forms/schemas';
import { i18n } from '../../locales';
import { countCharacters, normalizeText } from '../../rules/text';
import { fieldLimits } from '../../services/generated/limits';
import type { PostInput, Ratings, UpdateKind, Wellbeing } from '../../services/updates';

export const POST_LIMITS = fieldLimits.PostInput;
const EXTRA_SENTENCE_LIMITS = fieldLimits.PostRecipient.extraSentence;

/** The values of both the New post and the Edit post form. */
export interface PostValues {
  kind: UpdateKind;
  studentIds: string[];
  body: string;
  /** By student id. */
  extraSentences: Record<string, string | undefined>;
  wellbeing: Wellbeing;
  ratings: Ratings;
  urgent: boolean;
}

export const EMPTY_POST: PostValues = {
  kind: 'academic',
  studentIds: [],
  body: '',
  extraSentences: {},
  wellbeing: {},
  ratings: {},
  urgent: false,
};

/** Returns a message if `sentence` is too long, alone or appended to `body`. */
export function findExtraSentenceError(body: string, sentence: string | undefined) {
  if (!sentence) return undefined;
  if (countCharacters(sentence) > EXTRA_SENTENCE_LIMITS.maxLength)
    return i18n.t('common.validation.tooLong', { count: EXTRA_SENTENCE_LIMITS.maxLength });
  const { maxLength } = POST_LIMITS.body;
  return countCharacters(`${normalizeText(body)}\n\n${normalizeText(sentence)}`) > maxLength
    ? i18n.t('updates.tooLongTogether', { count: maxLength })
    : undefined;
}

export const postSchema: yup.ObjectSchema<PostValues> = yup.object({
  kind: yup.mixed<UpdateKind>().required(),
  studentIds: yup
    .array(yup.string().required())
    .required()
    .min(1, () => i18n.t('updates.recipientsRequired'))
    .max(POST_LIMITS.recipients.maxItems, ({ max }) =>
      i18n.t('updates.tooManyRecipients', { count: max })
    ),
  body: buildTextSchema(POST_LIMITS.body),
  extraSentences: yup
    .mixed<PostValues['extraSentences']>()
    .required()
    .test('length', (sentences, { parent, createError }) => {
      const { studentIds, body }: PostValues = parent;
      const message = studentIds
        .map((id) => findExtraSentenceError(body, sentences[id]))
        .find(Boolean);
      return message === undefined || createError({ message });
    }),
  wellbeing: yup.mixed<Wellbeing>().required(),
  ratings: yup.mixed<Ratings>().required(),
  urgent: yup.boolean().required(),
});

/** True if the values say anything about a child. The kind and the recipients do not. */
export function hasPostContent({ body, extraSentences, wellbeing, ratings }: PostValues) {
  return [body, ...[extraSentences, wellbeing, ratings].flatMap(Object.values)].some(Boolean);
}

/** The form keeps the chips and ratings of both kinds, so that switching loses nothing. */
export function buildUpdateContent({ kind, body, wellbeing, ratings }: PostValues) {
  return kind === 'life' ? { body, wellbeing } : { body, ratings };
}

export function buildPostInput(values: PostValues): Omit<PostInput, 'imageKeys'> {
  const { kind, urgent, studentIds, extraSentences } = values;
  const recipients = studentIds.map((studentId) => ({
    studentId,
    extraSentence: normalizeText(extraSentences[studentId] ?? ''),
  }));
  return { ...buildUpdateContent(values), kind, urgent, recipients };
}
