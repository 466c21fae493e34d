import { useNavigation } from '@react-navigation/native';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorMessage } from '../../components/feedback';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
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
  describeSaveError?: (error: unknown) => string;
  /** Asks before the valid values are saved, and calls `saveValues` to proceed. */
  confirmSave?: (values: Values, saveValues: () => void) => void;
  /** Runs even if the user has left the form meanwhile. */
  onSaved?: (saved: Saved, values: Values) => void;
  /** Opens another screen in place of the saved form, which otherwise closes. */
  replaceForm?: (saved: Saved) => void;
};

/**
 * The draft, saving and error handling that the session, student and account forms share.
 * `layoutProps` is for `EditFormLayout`.
 */
export function useRecordForm<Values extends FieldValues, Saved>(
  options: RecordFormOptions<Values, Saved>
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const {
    save,
    fieldsByErrorCode,
    describeSaveError = describeError,
    confirmSave = (_values, saveValues) => saveValues(),
    onSaved,
    replaceForm,
    ...draftOptions
  } = options;
  const { form, clearDraft, getIdempotencyKey } = useDraftForm(draftOptions);
  const saving = useApiMutation({
    send: (values: Values) => save(values, { idempotencyKey: getIdempotencyKey() }),
    refreshes: OFFICE_TOPICS,
    isErrorInline: true,
    successMessage: t('common.saved'),
    onSuccess(saved, values) {
      clearDraft();
      onSaved?.(saved, values);
      if (replaceForm && navigation.isFocused()) replaceForm(saved);
      else closeScreen();
    },
  });

  function showSaveError(error: unknown) {
    const field = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
    const message = describeSaveError(error);
    if (field && navigation.isFocused()) form.setError(field, { message }, { shouldFocus: true });
    else showErrorMessage(message);
  }

  return {
    form,
    layoutProps: {
      isSaving: saving.isPending,
      // Unlike the `onError` option of `mutate`, this also reports a failure after the form has closed.
      onSave: form.handleSubmit((values) =>
        confirmSave(values, () => void saving.mutateAsync(values).catch(showSaveError))
      ),
      onDiscard() {
        clearDraft();
        closeScreen();
      },
    },
  };
}
