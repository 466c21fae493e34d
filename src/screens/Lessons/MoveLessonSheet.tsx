import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Column, MessageBanner, ModalSheet } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { moveLesson, type Lesson } from '../../services/lessons';
import { buildLessonTime, buildTimeValues, type TimeValues } from './lessonForm';
import { describeSchedulingError } from './lessonTexts';
import { LessonTimeFields } from './LessonTimeFields';

export function MoveLessonSheet({ lesson, onClose }: { lesson: Lesson; onClose: () => void }) {
  const { t } = useTranslation();
  const [values, setValues] = useState(() => buildTimeValues(lesson.startAt, lesson.durationMin));
  const move = useApiMutation({
    send: () => moveLesson(lesson.id, buildLessonTime(values)),
    refreshes: ['lesson'],
    successMessage: t('lessons.move.done'),
    isErrorInline: true,
    onSuccess: onClose,
  });

  function changeValues(nextValues: TimeValues) {
    setValues(nextValues);
    if (move.isError) move.reset();
  }

  const footer = (
    <Column gap="sm">
      {move.error && <MessageBanner message={describeSchedulingError(move.error)} />}
      <ActionButton
        label={t('lessons.move.submit')}
        isBusy={move.isPending}
        onPress={move.mutate}
      />
    </Column>
  );
  return (
    <ModalSheet isOpen title={t('lessons.move.title')} onClose={onClose} footer={footer}>
      <LessonTimeFields values={values} onChange={changeValues} session={lesson} />
    </ModalSheet>
  );
}
