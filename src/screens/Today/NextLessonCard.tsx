import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes, isBefore } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { ActionButton, IconTile, RowGroup, SummaryRow } from '../../components/ui';
import { formatDayAndTime, formatTime, joinDetails } from '../../locales/format';
import { extractGivenName, formatStudentName } from '../../locales/names';
import { openTarget } from '../../navigation/destinations';
import { isJoinWindowOpen } from '../../rules/joinWindow';
import type { Today } from '../../services/today';
import { sectionStyles } from '../../theme/sections';

const MAX_COUNTDOWN_MINUTES = 60;

interface NextLessonCardProps {
  lesson: NonNullable<Today['nextLesson']>;
  now: Date;
}

export function NextLessonCard({ lesson, now }: NextLessonCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, studentId, startAt, timeZone } = lesson;
  // A cached response can outlive its lesson.
  if (!isBefore(now, lesson.endAt)) return null;

  function describeStart() {
    const minuteCount = differenceInMinutes(startAt, now, { roundingMethod: 'ceil' });
    if (minuteCount <= 0) return t('today.lessonStarted');
    if (minuteCount <= MAX_COUNTDOWN_MINUTES) return t('today.startsIn', { count: minuteCount });
    const campTime = formatTime(startAt, timeZone);
    return joinDetails(
      formatDayAndTime(startAt),
      campTime !== formatTime(startAt) && t('home.campTime', { time: campTime })
    );
  }

  const joinButton = lesson.canJoin && isJoinWindowOpen(lesson, now) && (
    <ActionButton
      isCompact
      label={t('today.join')}
      onPress={() => navigate('LessonCall', { lessonId: id })}
    />
  );
  return (
    <RowGroup>
      <SummaryRow
        leading={<IconTile {...sectionStyles.lessons} size={40} />}
        title={t('today.lessonWith', { name: extractGivenName(formatStudentName(lesson.student)) })}
        subtitle={joinDetails(describeStart(), t('today.duration', { count: lesson.durationMin }))}
        action={joinButton}
        onPress={() => openTarget({ targetType: 'lesson', targetId: id, studentId })}
      />
    </RowGroup>
  );
}
