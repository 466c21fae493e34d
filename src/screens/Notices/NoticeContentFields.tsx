import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { Surface } from '../../components/ui';
import { NOTICE_LIMITS, type NoticeValues } from './noticeForm';

const BODY_MIN_HEIGHT = 168;

/** The fields that an admin can also edit later. */
export function NoticeContentFields({ control }: { control: Control<NoticeValues> }) {
  const { t } = useTranslation();
  return (
    <Surface>
      <FormTextField
        control={control}
        name="title"
        label={t('notices.title')}
        placeholder={t('notices.titleHint')}
        limits={NOTICE_LIMITS.title}
        returnKeyType="next"
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('notices.body')}
        placeholder={t('notices.bodyHint')}
        limits={NOTICE_LIMITS.body}
        style={{ minHeight: BODY_MIN_HEIGHT }}
      />
    </Surface>
  );
}
