import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { EditFormLayout } from '../../../components/forms/EditFormLayout';
import { FormTextField } from '../../../components/forms/FormTextField';
import { buildTextSchema } from '../../../components/forms/schemas';
import {
  EmptyPlaceholder,
  PickerField,
  RowGroup,
  ScrollLayout,
  Surface,
  ToggleRow,
} from '../../../components/ui';
import { useStudent } from '../../../hooks/useStudents';
import type { ScreenProps } from '../../../navigation/stack';
import { createStudent, editStudent } from '../../../services/enrollment';
import { fieldLimits } from '../../../services/generated/limits';
import type { Session, Student } from '../../../services/students';
import { useSessionList } from '../queries';
import { showSessionMenu } from '../sessions/SessionRow';
import { useRecordForm } from '../useRecordForm';

const limits = fieldLimits.StudentInput;

const studentSchema = yup.object({
  sessionId: yup.string().defined(),
  name: buildTextSchema(limits.name),
  englishName: buildTextSchema(limits.englishName),
  grade: buildTextSchema(limits.grade),
  externalId: buildTextSchema(limits.externalId),
  photoConsent: yup.boolean().defined(),
});

type EnrollmentFormScreenProps = ScreenProps<'OfficeStudentForm'>;

export function EnrollmentFormScreen(props: EnrollmentFormScreenProps) {
  const { t } = useTranslation();
  const { studentId } = props.route.params;
  const studentQuery = useStudent(studentId);
  const { query, items: sessions } = useSessionList();
  if (studentId && !studentQuery.data)
    return <ScrollLayout title={t('office.students.edit')} query={studentQuery} />;
  if (studentId || sessions.length > 0)
    return <EnrollmentForm {...props} student={studentQuery.data} sessions={sessions} />;
  return (
    <ScrollLayout title={t('office.students.new')} query={query}>
      <EmptyPlaceholder
        icon="calendar"
        tone="blue"
        title={t('office.sessions.emptyTitle')}
        hint={t('office.sessions.emptyHint')}
        action={{
          label: t('office.sessions.new'),
          onPress: () => props.navigation.navigate('OfficeSessionForm', {}),
        }}
      />
    </ScrollLayout>
  );
}

interface EnrollmentFormProps extends EnrollmentFormScreenProps {
  student: Student | undefined;
  sessions: Session[];
}

function EnrollmentForm({ route, navigation, student, sessions }: EnrollmentFormProps) {
  const { t } = useTranslation();
  const givenSessionId = student?.sessionId ?? route.params.sessionId;
  const isConsentLocked = student?.enrollment?.consentSetByParent ?? false;
  const [originalConsent] = useState(student?.photoConsent);
  const { form, layoutProps } = useRecordForm({
    draftKey: `office-student:${student?.id ?? 'new'}`,
    schema: studentSchema,
    isEdit: student !== undefined,
    defaultValues: {
      sessionId: sessions[0]?.id ?? '',
      name: student?.name ?? '',
      englishName: student?.englishName ?? '',
      grade: student?.grade ?? '',
      externalId: student?.externalId ?? '',
      photoConsent: student?.photoConsent ?? false,
    },
    overrides: givenSessionId ? { sessionId: givenSessionId } : undefined,
    save({ sessionId, photoConsent, ...details }, options) {
      if (!student) return createStudent({ ...details, photoConsent, sessionId }, options);
      // Sending an untouched value could restore a consent that someone else has just withdrawn.
      const keepsConsent = isConsentLocked || photoConsent === originalConsent;
      return editStudent(student.id, keepsConsent ? details : { ...details, photoConsent });
    },
    fieldsByErrorCode: { external_id_taken: 'externalId' },
    replaceForm: student
      ? undefined
      : ({ id }: Student) => navigation.replace('OfficeStudent', { studentId: id }),
  });
  const { control } = form;
  const sessionId = useController({ control, name: 'sessionId' }).field;
  const photoConsent = useController({ control, name: 'photoConsent' }).field;

  return (
    <EditFormLayout
      title={student ? t('office.students.edit') : t('office.students.new')}
      {...layoutProps}>
      <Surface>
        {!student && (
          <PickerField
            label={t('office.sessions.one')}
            valueText={
              sessions.find(({ id }) => id === sessionId.value)?.name ?? t('common.choose')
            }
            onPress={() => showSessionMenu(sessions, sessionId.value, sessionId.onChange)}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          returnKeyType="next"
          label={t('office.name')}
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="englishName"
          returnKeyType="next"
          label={t('office.optional', { label: t('office.students.englishName') })}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="grade"
          returnKeyType="next"
          label={t('office.optional', { label: t('office.students.grade') })}
        />
        <FormTextField
          control={control}
          name="externalId"
          label={t('office.optional', { label: t('office.students.externalId') })}
          hint={t('office.students.externalIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Surface>
      <RowGroup>
        <ToggleRow
          title={t('office.students.photoConsent')}
          subtitle={
            isConsentLocked
              ? t('office.errors.consent_set_by_parent')
              : t('office.students.photoConsentHint')
          }
          disabled={isConsentLocked}
          value={student && isConsentLocked ? student.photoConsent : photoConsent.value}
          onChange={photoConsent.onChange}
        />
      </RowGroup>
    </EditFormLayout>
  );
}
