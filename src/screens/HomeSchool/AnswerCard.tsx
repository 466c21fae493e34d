import { useTranslation } from 'react-i18next';

import { ImageGrid } from '../../components/media/ImageGrid';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Column, Row, Surface, Tag, Typography } from '../../components/ui';
import { formatDayAndTime } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { Submission } from '../../services/submissions';

/** Shows nothing before the first submission. */
export function AnswerCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const { student, answer, imageKeys, submittedAt, isLate, canSubmit } = submission;
  if (!submittedAt) return null;
  return (
    <Surface>
      <Row gap="md">
        <StudentPortrait student={student} />
        <Column fill gap="xxs">
          <Typography variant="label">{formatStudentName(student)}</Typography>
          <Typography variant="small" color="muted">
            {t('homeSchool.submittedOn', { date: formatDayAndTime(submittedAt) })}
          </Typography>
        </Column>
        {isLate && <Tag tone="amber" icon="time" label={t('homeSchool.late')} />}
      </Row>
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
