import { useTranslation } from 'react-i18next';

import { ImageGrid } from '../../components/media/ImageGrid';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Surface, Tag, Typography } from '../../components/ui';
import { formatDayAndTime } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { Submission } from '../../services/submissions';
import { CardHeading } from './CardHeading';

/** Shows nothing before the first submission. */
export function AnswerCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const { student, answer, imageKeys, submittedAt, isLate, canSubmit } = submission;
  if (!submittedAt) return null;
  return (
    <Surface>
      <CardHeading
        leading={<StudentPortrait student={student} />}
        title={t('homeSchool.answer.heading', { name: formatStudentName(student) })}
        detail={formatDayAndTime(submittedAt)}
        trailing={isLate && <Tag tone="amber" icon="time" label={t('homeSchool.late')} />}
      />
      {answer !== '' && (
        <Typography selectable variant="post">
          {answer}
        </Typography>
      )}
      <ImageGrid imageKeys={imageKeys} />
      {canSubmit && (
        <Typography variant="small" color="muted">
          {t('homeSchool.answer.waiting')}
        </Typography>
      )}
    </Surface>
  );
}
