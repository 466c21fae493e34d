import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFailure, showSuccess } from '../../components/feedback';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import { ActionButton, FormLayout, PickerField, Surface } from '../../components/ui';
import { selectStudent } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStudent } from '../../hooks/useStudents';
import { joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../offline/connection';
import { enqueueRequest } from '../../offline/outbox';
import { isSessionReadOnly } from '../../rules/readOnly';
import { ThreadContentFields } from './ThreadContentFields';
import { threadSchema, type ThreadValues } from './threadForm';

export function NewThreadScreen({ route }: ScreenProps<'NewThread'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();
  const initialStudentId = route.params?.studentId;
  // Each child has a draft of their own, so that text about one child is never readdressed to another.
  const draftKey = `thread:${initialStudentId ?? 'unaddressed'}`;
  const { form, clearDraft } = useDraftForm<ThreadValues>({
    draftKey,
    schema: threadSchema,
    defaultValues: { studentId: initialStudentId ?? '', category: 'question', title: '', body: '' },
  });
  const images = useAttachmentDraft(draftKey);

  async function queueThread(input: ThreadValues) {
    await images.moveToOutbox((attachments) =>
      enqueueRequest({ kind: 'thread', input }, attachments)
    );
    clearDraft();
    showSuccess(isOffline ? t('questions.queuedOffline') : t('questions.queued'));
    // A list that shows one child follows the thread to its child.
    if (initialStudentId) selectStudent(input.studentId);
    closeScreen();
  }

  function discardThread() {
    clearDraft();
    images.discardAll();
    closeScreen();
  }

  return (
    <FormLayout
      title={t('questions.formTitle')}
      trailing={<DiscardDraftButton onDiscard={discardThread} />}
      footer={
        <ActionButton
          label={role === 'parent' ? t('questions.submit') : t('questions.staffSubmit')}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(queueThread)().catch(showFailure)}
        />
      }>
      <ChildField control={form.control} />
      <ThreadContentFields control={form.control} images={images} />
    </FormLayout>
  );
}

function ChildField({ control }: { control: Control<ThreadValues> }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { field, fieldState } = useController({ control, name: 'studentId' });
  const student = useStudent(field.value || undefined).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Surface>
      <PickerField
        label={t('questions.child')}
        valueText={
          student
            ? joinDetails(formatStudentName(student), formatOtherStudentName(student))
            : t('common.choose')
        }
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <StudentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={[field.value]}
        onChange={([studentId]) => field.onChange(studentId)}
        isEligible={({ session }) => !isSessionReadOnly(role, session)}
      />
    </Surface>
  );
}
