import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '../../components/media/RemoteImage';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Column, Glyph, Row, Surface, Tag, Tappable, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatAge, formatDay, joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import { buildMediaPath } from '../../services/media';
import type { Thread } from '../../services/threads';
import { palette, radii } from '../../theme/tokens';
import { SeenNote } from './SeenNote';
import { threadStatusStyles } from './threadStatuses';

export function ThreadCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useCurrentUser().role !== 'parent';
  const { id, status, category, imageKey, needsAnswer, replyCount, student } = thread;
  const timeText =
    isStaff && needsAnswer
      ? formatAge(thread.openedAt)
      : formatAge(thread.lastActivityAt, formatDay);
  const hasFooter = isStaff || needsAnswer || replyCount > 0;

  return (
    <Tappable onPress={() => navigation.navigate('ThreadDetail', { threadId: id })}>
      <Surface>
        <Row spread>
          <Row fill wrap gap="xs">
            <Tag {...threadStatusStyles[status]} label={t(`questions.statuses.${status}`)} />
            <Tag label={t(`questions.categories.${category}`)} />
            {thread.hasUnread && <Tag tone="brand" label={t('questions.unread')} />}
          </Row>
          <Typography variant="small" color="muted">
            {timeText}
          </Typography>
        </Row>
        <Row gap="md" align="flex-start">
          <Column fill gap="xs">
            <Typography variant="subheading" color="navy" numberOfLines={2}>
              {thread.title}
            </Typography>
            <Typography color="muted" numberOfLines={2}>
              {thread.body}
            </Typography>
          </Column>
          {imageKey !== undefined && (
            <RemoteImage path={buildMediaPath(imageKey)} style={styles.thumbnail} />
          )}
        </Row>
        {hasFooter && (
          <Row spread>
            {isStaff && (
              <Row fill>
                <StudentPortrait student={student} size={26} />
                <Typography variant="smallLabel" numberOfLines={1} style={styles.studentName}>
                  {joinDetails(formatStudentName(student), formatOtherStudentName(student))}
                </Typography>
              </Row>
            )}
            <SeenNote thread={thread} />
            {replyCount > 0 && (
              <Row gap="xs">
                <Glyph name="chatbubble-outline" size={15} color={palette.muted} />
                <Typography variant="small" color="muted">
                  {t('questions.replyCount', { count: replyCount })}
                </Typography>
              </Row>
            )}
          </Row>
        )}
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 68, borderRadius: radii.tile, overflow: 'hidden' },
  studentName: { flexShrink: 1 },
});
