import { addWeeks } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import { ActionButton, FormLayout, MessageBanner, PickerField, Surface } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStudent } from '../../hooks/useStudents';
import { describeError } from '../../locales/errorMessage';
import { formatDate } from '../../locales/format';
import { formatAuthorName, formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { readDraft } from '../../offline/drafts';
import { fieldLimits } from '../../services/generated/limits';
import { scheduleLessons } from '../../services/lessons';
import { ChoiceField } from './ChoiceField';
import {
  buildLessonTime,
  chooseInitialSlot,
  scheduleSchema,
  type ScheduleValues,
} from './lessonForm';
import { describeSchedulingError } from './lessonTexts';
import { LessonTimeFields } from './LessonTimeFields';
import { useLessonTeachers } from './queries';

const DRAFT_KEY = 'lesson-new';
const WEEK_COUNTS = Array.from(
  { length: fieldLimits.LessonInput.weekCount.maximum },
  (_, index) => index + 1
);

export function ScheduleLessonScreen({ route }: ScreenProps<'ScheduleLesson'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isAdmin = useCurrentUser().role === 'admin';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The key is not part of the draft, which outlives a lesson whose response was lost. The server
  // refuses a second copy of a lesson as an overlap.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  const routeStudentId = route.params?.studentId;
  const { form, clearDraft } = useDraftForm({
    draftKey: DRAFT_KEY,
    schema: scheduleSchema,
    defaultValues: {
      studentId: '',
      teacherId: '',
      slot: chooseInitialSlot(undefined, getServerNow()),
      weekCount: 1,
    },
    overrides: {
      ...(routeStudentId && { studentId: routeStudentId }),
      slot: chooseInitialSlot(readDraft<Partial<ScheduleValues>>(DRAFT_KEY)?.slot, getServerNow()),
    },
  });
  const [studentId, teacherId, slot, weekCount] = useWatch({
    control: form.control,
    name: ['studentId', 'teacherId', 'slot', 'weekCount'],
  });
  const student = useStudent(studentId || undefined).data;
  // A teacher schedules only their own lessons, so only an admin chooses.
  const teacherQuery = useLessonTeachers(isAdmin ? student?.id : undefined);
  const teachers = teacherQuery.data?.teachers;
  const teacher = teachers?.find(({ id }) => id === teacherId) ?? teachers?.[0];
  const lessonTime = buildLessonTime(slot);
  const isSeries = weekCount > 1;

  function closeForm() {
    clearDraft();
    closeScreen();
  }

  const scheduling = useApiMutation({
    send: () =>
      scheduleLessons(
        { ...lessonTime, studentId, teacherId: teacher?.id, weekCount },
        { idempotencyKey }
      ),
    refreshes: ['lesson'],
    successMessage: isSeries
      ? t('lessons.schedule.seriesDone', { count: weekCount })
      : t('lessons.schedule.done'),
    isErrorInline: true,
    onSuccess: closeForm,
  });

  const changeField: typeof form.setValue = (name, value) => {
    form.setValue(name, value, { shouldValidate: true });
    setIdempotencyKey(randomUUID());
    if (scheduling.isError) scheduling.reset();
  };

  const footer = (
    <>
      {scheduling.error && <MessageBanner message={describeSchedulingError(scheduling.error)} />}
      <ActionButton
        label={
          isSeries
            ? t('lessons.schedule.submitSeries', { count: weekCount })
            : t('lessons.schedule.submit')
        }
        isBusy={scheduling.isPending}
        disabled={isAdmin && student !== undefined && !teacher}
        onPress={form.handleSubmit(() => scheduling.mutate())}
      />
    </>
  );
  const studentPicker = (
    <StudentPickerSheet
      isOpen={isPickerOpen}
      onClose={() => setIsPickerOpen(false)}
      selectedIds={[studentId]}
      isEligible={({ session }) => session.phase !== 'ended'}
      onChange={([id = '']) => changeField('studentId', id)}
    />
  );
  const lastDate = formatDate(addWeeks(lessonTime.startAt, weekCount - 1), 'dateWithWeekday');

  return (
    <FormLayout
      title={t('lessons.schedule.title')}
      trailing={<DiscardDraftButton onDiscard={closeForm} />}
      footer={footer}
      overlays={studentPicker}>
      <Surface>
        <PickerField
          label={t('lessons.fields.child')}
          valueText={student ? formatStudentName(student) : t('common.choose')}
          error={form.formState.errors.studentId?.message}
          onPress={() => setIsPickerOpen(true)}
        />
        {teachers && teacher && (
          <ChoiceField
            label={t('lessons.fields.teacher')}
            choices={teachers}
            value={teacher}
            formatChoice={formatAuthorName}
            onChange={({ id }) => changeField('teacherId', id)}
          />
        )}
        {teachers?.length === 0 && (
          <MessageBanner tone="amber" message={t('lessons.schedule.noTeacher')} />
        )}
        {!teachers && teacherQuery.error && (
          <MessageBanner
            message={describeError(teacherQuery.error)}
            action={{ label: t('common.retry'), onPress: teacherQuery.refetch }}
          />
        )}
      </Surface>
      <Surface>
        <LessonTimeFields
          values={slot}
          session={student?.session}
          onChange={(values) => changeField('slot', values)}
        />
        <ChoiceField
          label={t('lessons.fields.repeat')}
          hint={isSeries ? t('lessons.schedule.lastLesson', { date: lastDate }) : undefined}
          choices={WEEK_COUNTS}
          value={weekCount}
          formatChoice={(count) =>
            count === 1 ? t('lessons.schedule.once') : t('lessons.schedule.weekly', { count })
          }
          onChange={(count) => changeField('weekCount', count)}
        />
      </Surface>
    </FormLayout>
  );
}
