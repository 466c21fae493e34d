import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { describeError } from '../../../locales/errorMessage';
import { isUnavailable, isUnreachable } from '../../../services/apiError';
import { palette } from '../../../theme/tokens';
import { EmptyPlaceholder } from './EmptyPlaceholder';
import { SkeletonCards } from './skeletons';

/** The part of a TanStack query that the kit reads. */
export interface QueryState {
  data: unknown;
  error: unknown;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** A reload clears `query.error`. "Not available" must not turn into a skeleton meanwhile. */
function useLastError({ error, errorUpdatedAt }: QueryState) {
  const [refusal, setRefusal] = useState<{ error: unknown; errorUpdatedAt: number }>();
  if (isUnavailable(error) && error !== refusal?.error) setRefusal({ error, errorUpdatedAt });
  return error ?? (refusal?.errorUpdatedAt === errorUpdatedAt ? refusal.error : undefined);
}

interface QueryFallbackProps {
  query: QueryState;
  /** The loading state, for content that is not a column of cards. */
  skeleton?: ReactNode;
}

/** What a screen shows while its query has no data: loading, offline, not available or failed. */
export function QueryFallback({ query, skeleton = <SkeletonCards /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  const error = useLastError(query);
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  if (!error) return skeleton;
  if (isUnavailable(error)) {
    return (
      <EmptyPlaceholder
        icon="lock-closed"
        title={t('common.notAvailable')}
        hint={t('common.notAvailableHint')}
      />
    );
  }
  if (isUnreachable(error)) {
    return (
      <EmptyPlaceholder
        icon="cloud-offline"
        tone="amber"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
        action={retry}
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon="alert-circle"
      tone="red"
      title={t('common.loadFailed')}
      hint={describeError(error)}
      action={retry}
    />
  );
}

/** The spinner follows the user's pull only, and not a reload in the background. */
export function usePullToRefresh(query: QueryState | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;
  const refreshQuery = () => {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={palette.muted}
      colors={[palette.brandFill]}
    />
  );
}
