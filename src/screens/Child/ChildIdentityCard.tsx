import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '../../components/media/AvatarPicker';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Column, Row, Separator, Surface, Tag, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatDate, joinDetails } from '../../locales/format';
import { formatGrade, formatOtherStudentName, formatStudentName } from '../../locales/names';
import { isTeacher } from '../../rules/roles';
import { computeSessionProgress } from '../../rules/sessionProgress';
import { setStudentAvatar } from '../../services/childProfile';
import type { Student } from '../../services/students';

export function ChildIdentityCard({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { session, grade } = student;
  const { stage } = computeSessionProgress(session);
  const portrait = <StudentPortrait student={student} size={68} />;
  return (
    <Surface>
      <Row gap="lg">
        {isTeacher(role) ? (
          portrait
        ) : (
          <AvatarPicker
            hasImage={student.avatarUrl !== undefined}
            save={(avatarKey) => setStudentAvatar(student.id, avatarKey)}
            refreshes={['student']}>
            {portrait}
          </AvatarPicker>
        )}
        <Column fill gap="xxs">
          <Typography role="heading" variant="heading" color="navy">
            {formatStudentName(student)}
          </Typography>
          <Typography color="muted">
            {joinDetails(formatOtherStudentName(student), formatGrade(grade))}
          </Typography>
        </Column>
      </Row>
      <Separator />
      <Row>
        <Column fill gap="xxs">
          <Typography variant="label">{session.name}</Typography>
          <Typography variant="small" color="muted">
            {`${formatDate(session.campStart)} – ${formatDate(session.campEnd)}`}
          </Typography>
        </Column>
        <Tag tone="navy" label={t(`common.phases.${stage}`)} />
      </Row>
    </Surface>
  );
}
