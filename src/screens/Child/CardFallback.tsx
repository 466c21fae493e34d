import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MessageBanner, type QueryState } from '../../components/ui';
import { describeError } from '../../locales/errorMessage';
import { palette, sizes } from '../../theme/tokens';

/** What a card shows while its own query has no data. */
export function CardFallback({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <MessageBanner
        message={describeError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.muted}
      style={{ height: 2 * sizes.touchTarget }}
    />
  );
}
