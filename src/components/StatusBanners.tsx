import { useNavigation, useRoute } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../context/account';
import { useAccount } from '../context/AccountContext';
import { describeError } from '../locales/errorMessage';
import { formatDayAndTime, formatTime } from '../locales/format';
import { useIsOffline } from '../offline/connection';
import { useOutboxItems } from '../offline/outbox';
import { isUnreachable } from '../services/apiError';
import { MessageBanner, type QueryState } from './ui';

/** The banners under every screen's title: offline, a failed reload, and refused outbox items. */
export function StatusBanners({ query }: { query: QueryState | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOutboxScreen = useRoute().name === 'Outbox';
  const isOffline = useIsOffline();
  const { clockOffsetMs } = useAccount();
  const rejectedCount = useOutboxItems().filter((item) => item.rejection).length;
  const loadedAt =
    query?.data !== undefined && query.dataUpdatedAt > 0
      ? new Date(query.dataUpdatedAt + clockOffsetMs)
      : undefined;
  const offlineMessage = loadedAt
    ? t('common.offlineSince', {
        time: isSameDay(loadedAt, getServerNow())
          ? formatTime(loadedAt)
          : formatDayAndTime(loadedAt),
      })
    : t('common.offline');
  const didReloadFail =
    query?.data !== undefined && Boolean(query.error) && !isUnreachable(query.error);

  return (
    <>
      {isOffline && (
        <MessageBanner tone="amber" icon="cloud-offline-outline" message={offlineMessage} />
      )}
      {didReloadFail && !isOffline && (
        <MessageBanner
          message={describeError(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {rejectedCount > 0 && !isOutboxScreen && (
        <MessageBanner
          message={t('common.outbox.failedCount', { count: rejectedCount })}
          action={{
            label: t('common.outbox.review'),
            onPress: () => navigation.navigate('Outbox'),
          }}
        />
      )}
    </>
  );
}
