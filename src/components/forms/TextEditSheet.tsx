import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import type { RefreshTopic } from '../../offline/queryCache';
import { ActionButton, ModalSheet, Surface, Typography } from '../ui';
import { FormTextField } from './FormTextField';
import { buildTextSchema, type TextLimits } from './schemas';
import { useDraftForm } from './useDraftForm';

export interface TextEdit {
  draftKey: string;
  title: string;
  label: string;
  initialText: string;
  limits: TextLimits;
  multiline?: boolean;
  /** Shown above the input, such as the text to translate. */
  referenceText?: string;
  save: (text: string) => Promise<unknown>;
  refreshes?: readonly RefreshTopic[];
}

/** Edits and saves one text. Mount it when the edit starts, and unmount it in `onClose`. */
export function TextEditSheet({ edit, onClose }: { edit: TextEdit; onClose: () => void }) {
  const { t } = useTranslation();
  const { draftKey, title, label, initialText, limits, multiline, referenceText, save, refreshes } =
    edit;
  const schema = yup.object({ text: buildTextSchema(limits) });
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema,
    defaultValues: { text: initialText },
  });
  const { mutate, isPending, error } = useApiMutation({
    send: save,
    refreshes,
    isErrorInline: true,
    successMessage: t('common.saved'),
    onSuccess() {
      clearDraft();
      onClose();
    },
  });
  const submitText = form.handleSubmit(({ text }) => mutate(text));

  return (
    <ModalSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} isBusy={isPending} onPress={submitText} />}>
      {referenceText !== undefined && (
        <Surface variant="inset">
          <Typography selectable color="muted">
            {referenceText}
          </Typography>
        </Surface>
      )}
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label={label}
        limits={limits}
        multiline={multiline}
        error={error ? describeError(error) : undefined}
      />
    </ModalSheet>
  );
}
