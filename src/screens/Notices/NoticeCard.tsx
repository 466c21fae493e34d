import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Surface, Tag, Tappable, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatAge, formatDay, joinDetails } from '../../locales/format';
import type { Notice } from '../../services/notices';
import { palette, radii } from '../../theme/tokens';
import { NoticeIcon } from './NoticeIcon';

export const NoticeCard = memo(function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useCurrentUser();
  const isUnread = role !== 'admin' && !notice.openedAt;
  const awaitsAcknowledgement = role === 'parent' && notice.urgent && !notice.acknowledgedAt;
  return (
    <Tappable onPress={() => navigate('NoticeDetail', { noticeId: notice.id })}>
      <Surface>
        <Row gap="md">
          <NoticeIcon notice={notice} />
          <Column fill gap="xxs">
            <Typography variant="label" numberOfLines={2}>
              {notice.title}
            </Typography>
            <Typography variant="small" color="muted" numberOfLines={1}>
              {joinDetails(
                formatAge(notice.createdAt, formatDay),
                notice.sessionName ?? t('notices.allSessions')
              )}
            </Typography>
          </Column>
          {isUnread && (
            <View role="img" aria-label={t('notices.unread')} style={styles.unreadDot} />
          )}
        </Row>
        <Typography color="muted" numberOfLines={2}>
          {notice.body.replace(/\s+/g, ' ')}
        </Typography>
        {notice.urgent && (
          <Row wrap>
            <Tag tone="red" label={t('common.urgent')} />
            {awaitsAcknowledgement && <Tag tone="amber" label={t('receipts.awaitingYou')} />}
          </Row>
        )}
      </Surface>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: palette.brandFill },
});
