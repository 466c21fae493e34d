import { useNavigation } from '@react-navigation/native';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFailure } from '../../components/feedback';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import { ApiError } from '../../services/apiError';
import type { RequestOptions } from '../../services/client';
import { OFFICE_TOPICS } from './queries';

type RecordFormOptions<Values extends FieldValues, Saved> = Parameters<
  typeof useDraftForm<Values>
>[0] & {
  save: (values: Values, options: RequestOptions) => Promise<Saved>;
  /** The field beside which each of the server's refusals is shown. */
  fieldsByErrorCode: Record<string, Path<Values>>;
  onSaved: (saved: Saved, values: Values) => void;
};

/** The draft, saving and error handling that the session, student and account forms share. */
export function useRecordForm<Values extends FieldValues, Saved>(
  options: RecordFormOptions<Values, Saved>
) {
  const { save, fieldsByErrorCode, onSaved, ...draftOptions } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, clearDraft, getIdempotencyKey } = useDraftForm(draftOptions);
  const saving = useApiMutation({
    send: (values: Values) => save(values, { idempotencyKey: getIdempotencyKey() }),
    refreshes: OFFICE_TOPICS,
    isErrorInline: true,
    successMessage: t('common.saved'),
    onSuccess(saved, values) {
      clearDraft();
      if (navigation.isFocused()) onSaved(saved, values);
    },
  });

  function showSaveError(error: unknown) {
    const field = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
    if (field) form.setError(field, { message: describeError(error) }, { shouldFocus: true });
    else showFailure(error);
  }

  return {
    form,
    isSaving: saving.isPending,
    saveValues: (values: Values) => saving.mutate(values, { onError: showSaveError }),
    discardDraft() {
      clearDraft();
      navigation.goBack();
    },
  };
}
