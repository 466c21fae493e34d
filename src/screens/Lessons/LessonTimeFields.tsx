import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/forms/DateTimeField';
import { getServerNow } from '../../context/account';
import { fieldLimits } from '../../services/generated/limits';
import { ChoiceField } from './ChoiceField';
import { buildLessonTime, buildTimeValues, type TimeValues } from './lessonForm';
import { formatCampTime, formatDuration } from './lessonTexts';

const { minimum, maximum } = fieldLimits.LessonTime.durationMin;
const DURATIONS_MIN = [minimum, 15, 20, 25, 30, 40, 45, 50, 60, 90, maximum];

interface LessonTimeFieldsProps {
  values: TimeValues;
  onChange: (values: TimeValues) => void;
  /** Absent until a child is chosen. */
  session: { timeZone: string; homeSchoolEnd: string } | undefined;
}

export function LessonTimeFields({ values, onChange, session }: LessonTimeFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('lessons.fields.date')}
        value={values.date}
        minimum={buildTimeValues(getServerNow(), values.durationMin).date}
        maximum={session?.homeSchoolEnd}
        onChange={(date) => onChange({ ...values, date })}
      />
      <DateTimeField
        mode="time"
        label={t('lessons.fields.time')}
        value={values.time}
        hint={session && formatCampTime(buildLessonTime(values).startAt, session.timeZone)}
        onChange={(time) => onChange({ ...values, time })}
      />
      <ChoiceField
        label={t('lessons.fields.duration')}
        choices={DURATIONS_MIN}
        value={values.durationMin}
        formatChoice={formatDuration}
        onChange={(durationMin) => onChange({ ...values, durationMin })}
      />
    </>
  );
}
