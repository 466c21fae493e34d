import { differenceInHours } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Surface, Tag, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useServerNow } from '../../hooks/useServerNow';
import { formatTime, joinDetails } from '../../locales/format';
import type { Lesson } from '../../services/lessons';
import { palette, radii, spacing } from '../../theme/tokens';
import { JoinButton, LessonMenuButton, RecordingButton } from './LessonActions';
import { CounterpartPortrait } from './LessonSummary';
import {
  formatCampTime,
  formatCounterpartName,
  formatDuration,
  formatLessonDay,
  formatTeacherName,
} from './lessonTexts';

/** A lesson further away has no Join button yet, unless it is the featured one. */
const JOIN_BUTTON_LEAD_HOURS = 12;

const STATUS_TONES = { live: 'green', done: 'neutral', cancelled: 'red' } as const;
const BAR_COLORS = {
  scheduled: palette.blue,
  live: palette.green,
  done: palette.track,
  cancelled: palette.line,
};

interface LessonCardProps {
  lesson: Lesson;
  onMove: (lesson: Lesson) => void;
}

function StatusTag({ status }: Pick<Lesson, 'status'>) {
  const { t } = useTranslation();
  if (status === 'scheduled') return null;
  return <Tag tone={STATUS_TONES[status]} label={t(`lessons.statuses.${status}`)} />;
}

/** The teacher's name for staff other than that teacher. A parent has it as the title. */
function useTeacherDetail(lesson: Lesson) {
  const { id, role } = useCurrentUser();
  return role !== 'parent' && id !== lesson.teacherId && formatTeacherName(lesson);
}

export function LessonCard({ lesson, onMove }: LessonCardProps) {
  const { role } = useCurrentUser();
  const teacherDetail = useTeacherDetail(lesson);
  const isStartingSoon = differenceInHours(lesson.startAt, useServerNow()) < JOIN_BUTTON_LEAD_HOURS;
  const isCancelled = lesson.status === 'cancelled';
  return (
    <Surface>
      <Row gap="md">
        <Column gap="xxs" style={styles.timeColumn}>
          <Typography
            variant="subheading"
            color={isCancelled ? 'muted' : 'navy'}
            style={isCancelled && styles.cancelled}>
            {formatTime(lesson.startAt)}
          </Typography>
          <Typography variant="small" color="muted">
            {formatDuration(lesson.durationMin)}
          </Typography>
        </Column>
        <View style={[styles.bar, { backgroundColor: BAR_COLORS[lesson.status] }]} />
        <Column fill gap="xxs">
          <Row wrap gap="xs">
            <Typography variant="label" numberOfLines={2} style={styles.name}>
              {formatCounterpartName(lesson, role)}
            </Typography>
            <StatusTag status={lesson.status} />
          </Row>
          {teacherDetail && (
            <Typography variant="small" color="muted" numberOfLines={1}>
              {teacherDetail}
            </Typography>
          )}
          <Typography variant="small" color="muted">
            {formatCampTime(lesson.startAt, lesson.timeZone)}
          </Typography>
        </Column>
        <View style={styles.menu}>
          <LessonMenuButton lesson={lesson} onMove={onMove} />
        </View>
      </Row>
      {lesson.canJoin && isStartingSoon && <JoinButton lesson={lesson} />}
      <RecordingButton lesson={lesson} />
    </Surface>
  );
}

/** The next lesson, or the one that an alert is about. */
export function FeaturedLessonCard({ lesson, onMove }: LessonCardProps) {
  const { role } = useCurrentUser();
  const teacherDetail = useTeacherDetail(lesson);
  return (
    <Surface variant="navy" style={styles.featured}>
      <Row align="flex-start">
        <Column fill gap="xs">
          <Row wrap>
            <Typography color="inverseMuted">{formatLessonDay(lesson.startAt)}</Typography>
            <StatusTag status={lesson.status} />
          </Row>
          <Typography
            variant="figure"
            color="inverse"
            style={lesson.status === 'cancelled' && styles.cancelled}>
            {formatTime(lesson.startAt)}
          </Typography>
        </Column>
        <LessonMenuButton isOnNavy lesson={lesson} onMove={onMove} />
      </Row>
      <Row gap="md">
        <CounterpartPortrait lesson={lesson} />
        <Column fill gap="xxs">
          <Typography variant="label" color="inverse" numberOfLines={2}>
            {formatCounterpartName(lesson, role)}
          </Typography>
          {teacherDetail && (
            <Typography variant="small" color="inverseMuted" numberOfLines={1}>
              {teacherDetail}
            </Typography>
          )}
          <Typography variant="small" color="inverseMuted">
            {joinDetails(
              formatDuration(lesson.durationMin),
              formatCampTime(lesson.startAt, lesson.timeZone)
            )}
          </Typography>
        </Column>
      </Row>
      {lesson.canJoin && <JoinButton isOnNavy lesson={lesson} />}
      <RecordingButton isOnNavy lesson={lesson} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  timeColumn: { minWidth: 84 },
  bar: { width: 3, alignSelf: 'stretch', borderRadius: radii.pill },
  name: { flexShrink: 1 },
  menu: { marginHorizontal: -spacing.sm },
  cancelled: { textDecorationLine: 'line-through' },
  featured: { gap: spacing.lg },
});
