import * as yup from 'yup';

import { buildTextSchema } from '../../components/forms/schemas';
import { i18n } from '../../locales';
import { fieldLimits } from '../../services/generated/limits';

export const NOTICE_LIMITS = fieldLimits.NoticeContent;

/** The values of both the New notice and the Edit notice form. */
export interface NoticeValues {
  /** A session id, ALL_SESSIONS, or empty until the author has chosen. */
  audience: string;
  title: string;
  body: string;
  pinned: boolean;
  urgent: boolean;
}

export const noticeSchema: yup.ObjectSchema<NoticeValues> = yup.object({
  audience: yup.string().required(() => i18n.t('notices.audienceRequired')),
  title: buildTextSchema(NOTICE_LIMITS.title),
  body: buildTextSchema(NOTICE_LIMITS.body),
  pinned: yup.boolean().required(),
  urgent: yup.boolean().required(),
});
