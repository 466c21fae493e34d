import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { describeError } from '../../../locales/errorMessage';
import { isUnreachable } from '../../../services/apiError';
import { palette, sizes } from '../../../theme/tokens';
import { Typography } from '../atoms';
import { MessageBanner } from '../molecules';
import type { QueryState } from './QueryFallback';

/** What a card shows while its own query has no data: loading, offline or failed. */
export function CardFallback({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.muted}
        style={{ height: 2 * sizes.touchTarget }}
      />
    );
  }
  if (isUnreachable(query.error))
    return <Typography color="muted">{t('common.offlineHint')}</Typography>;
  return (
    <MessageBanner
      message={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
