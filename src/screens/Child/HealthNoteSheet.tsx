import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { confirmDeletion } from '../../components/feedback';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextSchema } from '../../components/forms/schemas';
import { SheetFormFooter } from '../../components/forms/SheetFormFooter';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { MessageBanner, ModalSheet, Typography } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { refreshTopics } from '../../offline/queryCache';
import { hasErrorCode } from '../../services/apiError';
import { fieldLimits } from '../../services/generated/limits';
import { setHealthNote, type HealthNote, type HealthNoteInput } from '../../services/healthNotes';
import { HEALTH_FIELDS, HealthNoteText } from './HealthNoteText';

const NOTE_LIMITS = fieldLimits.HealthNoteInput;

const noteSchema = yup.object({
  allergies: buildTextSchema(NOTE_LIMITS.allergies),
  medication: buildTextSchema(NOTE_LIMITS.medication),
  revision: yup.number().required(),
});

/**
 * The draft holds the revision that it started from. If the note has changed since, the sheet shows
 * the newer text above the draft, and only then saves over it.
 */
export function HealthNoteSheet({ note, onClose }: { note: HealthNote; onClose: () => void }) {
  const { t } = useTranslation();
  const { studentId, allergies, medication, revision } = note;
  const { form, clearDraft } = useDraftForm({
    draftKey: `health-note:${studentId}`,
    schema: noteSchema,
    defaultValues: { allergies, medication, revision },
  });
  const isDraftOutdated = useWatch({ control: form.control, name: 'revision' }) !== revision;

  function closeSheet() {
    clearDraft();
    onClose();
  }

  const saving = useApiMutation({
    send: (input: HealthNoteInput) =>
      setHealthNote(studentId, input).catch((error: unknown) => {
        if (hasErrorCode(error, 'health_note_changed')) void refreshTopics(['student']);
        throw error;
      }),
    refreshes: ['student'],
    successMessage: t('common.saved'),
    onSuccess: closeSheet,
  });
  // The user's own save changes the revision too, and its event can arrive before its response.
  const showsConflict = isDraftOutdated && !saving.isPending;

  const footer = (
    <SheetFormFooter
      submitLabel={showsConflict ? t('child.health.replace') : t('common.save')}
      isSaving={saving.isPending}
      onDiscard={closeSheet}
      onSubmit={form.handleSubmit((values) => saving.mutate({ ...values, revision }))}
    />
  );
  return (
    <ModalSheet isOpen title={t('common.sections.health')} onClose={onClose} footer={footer}>
      {showsConflict ? (
        <>
          <MessageBanner
            tone="amber"
            message={t('child.health.conflict')}
            action={{
              label: t('child.health.keepStored'),
              onPress: () =>
                confirmDeletion(t('common.drafts.discardTitle'), undefined, closeSheet),
            }}
          />
          <HealthNoteText note={note} />
        </>
      ) : (
        <Typography color="muted">{t('child.health.editHint')}</Typography>
      )}
      {HEALTH_FIELDS.map((field) => (
        <FormTextField
          key={field}
          multiline
          control={form.control}
          name={field}
          label={t(`child.health.${field}`)}
          placeholder={t(`child.health.${field}Example`)}
          limits={NOTE_LIMITS[field]}
        />
      ))}
    </ModalSheet>
  );
}
