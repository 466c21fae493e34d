import { addHours, addWeeks, startOfHour } from 'date-fns';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDraftForm } from '../../components/forms/useDraftForm';
import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import { ActionButton, FormLayout, MessageBanner, PickerField, Surface } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useStudent } from '../../hooks/useStudents';
import { describeError } from '../../locales/errorMessage';
import { formatDate } from '../../locales/format';
import { formatAuthorName, formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { fieldLimits } from '../../services/generated/limits';
import { scheduleLessons } from '../../services/lessons';
import { buildLessonTime, buildTimeValues, scheduleSchema } from './lessonForm';
import { describeSchedulingError } from './lessonTexts';
import { ChoiceField, LessonTimeFields } from './LessonTimeFields';
import { useLessonTeachers } from './queries';

const DEFAULT_DURATION_MIN = 25;
const WEEK_COUNTS = Array.from(
  { length: fieldLimits.LessonInput.weekCount.maximum },
  (_, index) => index + 1
);

export function ScheduleLessonScreen({ route, navigation }: ScreenProps<'ScheduleLesson'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const routeStudentId = route.params?.studentId;
  const { form, getIdempotencyKey, clearDraft } = useDraftForm({
    draftKey: 'lesson-new',
    schema: scheduleSchema,
    defaultValues: {
      studentId: '',
      teacherId: '',
      slot: buildTimeValues(startOfHour(addHours(getServerNow(), 2)), DEFAULT_DURATION_MIN),
      weekCount: 1,
    },
    overrides: routeStudentId ? { studentId: routeStudentId } : undefined,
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

  const scheduling = useApiMutation({
    send: () =>
      scheduleLessons(
        { ...lessonTime, studentId, teacherId: teacher?.id, weekCount },
        { idempotencyKey: getIdempotencyKey() }
      ),
    refreshes: ['lesson'],
    successMessage: t('lessons.schedule.done', { count: weekCount }),
    isErrorInline: true,
    onSuccess: () => {
      clearDraft();
      navigation.goBack();
    },
  });

  const footer = (
    <>
      {scheduling.error && <MessageBanner message={describeSchedulingError(scheduling.error)} />}
      <ActionButton
        label={t('lessons.schedule.submit', { count: weekCount })}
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
      onChange={([id = '']) => form.setValue('studentId', id, { shouldValidate: true })}
    />
  );
  const lastDate = formatDate(addWeeks(lessonTime.startAt, weekCount - 1), 'dateWithWeekday');

  return (
    <FormLayout title={t('lessons.schedule.title')} footer={footer} overlays={studentPicker}>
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
            onChange={({ id }) => form.setValue('teacherId', id)}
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
          onChange={(values) => form.setValue('slot', values)}
        />
        <ChoiceField
          label={t('lessons.fields.repeat')}
          hint={weekCount > 1 ? t('lessons.schedule.lastLesson', { date: lastDate }) : undefined}
          choices={WEEK_COUNTS}
          value={weekCount}
          formatChoice={(count) =>
            count === 1 ? t('lessons.schedule.once') : t('lessons.schedule.weekly', { count })
          }
          onChange={(count) => form.setValue('weekCount', count)}
        />
      </Surface>
    </FormLayout>
  );
}
