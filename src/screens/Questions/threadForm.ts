import * as yup from 'yup';

import { buildTextSchema } from '../../components/forms/schemas';
import { i18n } from '../../locales';
import { fieldLimits } from '../../services/generated/limits';
import type { ThreadCategory, ThreadInput } from '../../services/threads';

export const THREAD_LIMITS = fieldLimits.ThreadInput;
export const THREAD_CATEGORIES: ThreadCategory[] = ['question', 'request'];

/** The values of both the new and the edit form. */
export type ThreadValues = Omit<ThreadInput, 'imageKey'>;

export const threadSchema: yup.ObjectSchema<ThreadValues> = yup.object({
  studentId: yup.string().required(() => i18n.t('questions.childRequired')),
  category: yup.mixed<ThreadCategory>().required(),
  title: buildTextSchema(THREAD_LIMITS.title),
  body: buildTextSchema(THREAD_LIMITS.body),
});
