import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { AttachmentField } from '../../components/media/AttachmentField';
import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import { FieldFrame, SegmentedControl, Surface } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { THREAD_CATEGORIES, THREAD_LIMITS, type ThreadValues } from './threadForm';

interface ThreadContentFieldsProps {
  control: Control<ThreadValues>;
  images: AttachmentDraft;
}

/** The fields that the creator can also edit later. */
export function ThreadContentFields({ control, images }: ThreadContentFieldsProps) {
  const { t } = useTranslation();
  const hintGroup = useCurrentUser().role === 'parent' ? 'parentHints' : 'staffHints';
  const { value: category, onChange } = useController({ control, name: 'category' }).field;
  return (
    <>
      <Surface>
        <FieldFrame label={t('questions.category')}>
          <SegmentedControl
            isOnCard
            options={THREAD_CATEGORIES.map((value) => ({
              value,
              label: t(`questions.categories.${value}`),
            }))}
            value={category}
            onChange={onChange}
          />
        </FieldFrame>
        <FormTextField
          control={control}
          name="title"
          label={t('questions.titleLabel')}
          placeholder={t(`questions.${hintGroup}.${category}`)}
          limits={THREAD_LIMITS.title}
          returnKeyType="next"
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('questions.body')}
          placeholder={t(`questions.${hintGroup}.body`)}
          limits={THREAD_LIMITS.body}
        />
      </Surface>
      <AttachmentField draft={images} maxCount={1} />
    </>
  );
}
