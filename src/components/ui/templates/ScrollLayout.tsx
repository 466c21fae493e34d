import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../../theme/tokens';
import { QueryFallback, usePullToRefresh } from '../organisms';
import { ListLayout, type ListLayoutProps } from './ListLayout';

/** A screen of cards. While `query` has no data, its state replaces the children. */
export function ScrollLayout({ children, ...layoutProps }: ListLayoutProps) {
  const { query } = layoutProps;
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <ListLayout {...layoutProps}>
      <ScrollView
        ref={scrollView}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + sizes.listClearance }]}>
        {query && query.data === undefined ? <QueryFallback query={query} /> : children}
      </ScrollView>
    </ListLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
