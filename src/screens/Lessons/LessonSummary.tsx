import { AuthorPortrait } from '../../components/AuthorLine';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Column, Row, Surface, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import type { Lesson } from '../../services/lessons';
import { formatCampTime, formatCounterpartName, formatDuration } from './lessonTexts';

/** The teacher for a parent, and the child for staff. */
export function CounterpartPortrait({ lesson, size }: { lesson: Lesson; size?: number }) {
  return useCurrentUser().role === 'parent' ? (
    <AuthorPortrait author={lesson.teacher} size={size} />
  ) : (
    <StudentPortrait student={lesson.student} size={size} />
  );
}

/** Says which lesson a screen is about. */
export function LessonSummary({ lesson }: { lesson: Lesson }) {
  const { role } = useCurrentUser();
  return (
    <Surface>
      <Row gap="md">
        <CounterpartPortrait lesson={lesson} size={48} />
        <Column fill gap="xxs">
          <Typography variant="label" numberOfLines={2}>
            {formatCounterpartName(lesson, role)}
          </Typography>
          <Typography variant="small" color="muted">
            {joinDetails(formatDayAndTime(lesson.startAt), formatDuration(lesson.durationMin))}
          </Typography>
          <Typography variant="small" color="muted">
            {formatCampTime(lesson.startAt, lesson.timeZone)}
          </Typography>
        </Column>
      </Row>
    </Surface>
  );
}
