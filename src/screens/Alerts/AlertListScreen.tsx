import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  IconTile,
  ListLayout,
  PagedList,
  Row,
  SummaryRow,
  Tag,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useUnreadCount } from '../../hooks/useReadState';
import { useServerNow } from '../../hooks/useServerNow';
import { formatAge, formatDay, formatTime, joinDetails } from '../../locales/format';
import { openAlert } from '../../navigation/useExternalNavigation';
import { ALERT_LIST_KEY } from '../../offline/queryCache';
import { listAlerts, markAlertsRead, type Alert } from '../../services/alerts';
import { sectionStyles } from '../../theme/sections';
import { palette, radii } from '../../theme/tokens';

const PAGE_SIZE = 40;
const NO_BREAK_SPACE = '\u00a0';

export function AlertListScreen() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const now = useServerNow(60_000);
  const { query, items } = usePagedQuery({
    queryKey: ALERT_LIST_KEY,
    fetchPage: (cursor) => listAlerts({ cursor, limit: PAGE_SIZE }),
    refreshOn: ['alert'],
  });
  const marking = useApiMutation({
    send: () => markAlertsRead({ until: items[0]?.createdAt }),
    refreshes: ['alert'],
    successMessage: t('alerts.markedAllRead'),
  });
  const markAllButton = (
    <ActionButton
      variant="text"
      label={t('alerts.markAllRead')}
      isBusy={marking.isPending}
      onPress={marking.mutate}
    />
  );

  return (
    <ListLayout
      isTab
      title={t('alerts.title')}
      trailing={unreadCount > 0 && items.length > 0 && markAllButton}
      query={query}>
      <PagedList
        variant="rows"
        query={query}
        items={items}
        extraData={now}
        getGroupTitle={(alert) => formatDay(alert.createdAt)}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={{
          icon: 'notifications',
          tone: 'brand',
          title: t('alerts.emptyTitle'),
          hint: t('alerts.emptyHint'),
        }}
      />
    </ListLayout>
  );
}

function AlertRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  // A lesson reminder is urgent only so that its push skips quiet hours.
  const isUrgent = alert.urgent && alert.type !== 'lesson';
  const age = formatAge(alert.createdAt, formatTime);
  return (
    <SummaryRow
      aria-label={joinDetails(
        !alert.read && t('alerts.unread'),
        isUrgent && t('common.urgent'),
        alert.title,
        alert.detail,
        age
      )}
      leading={<IconTile {...sectionStyles[alert.section]} />}
      title={alert.title}
      subtitle={joinDetails(alert.detail, age.replaceAll(' ', NO_BREAK_SPACE))}
      trailing={
        <Row>
          {isUrgent && <Tag tone="red" label={t('common.urgent')} />}
          {!alert.read && <View style={styles.unreadDot} />}
        </Row>
      }
      onPress={() => openAlert(alert)}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: palette.brandFill },
});
