import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../../../theme/tokens';
import { TitleBar, type QueryState, type TitleBarProps } from '../organisms';

/** The app supplies the banners that every screen shows under its title. */
export const BannerRendererContext = createContext<(query: QueryState | undefined) => ReactNode>(
  () => null
);

export interface ListLayoutProps extends TitleBarProps {
  /** The screen's main query, whose age the offline banner shows. */
  query?: QueryState;
  /** Stays in view under the title: tabs, filters, search. */
  toolbar?: ReactNode;
  /** Floating buttons and sheets. */
  overlays?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen: safe area, title and banners above content that scrolls by itself. */
export function ListLayout({ query, toolbar, overlays, children, ...titleProps }: ListLayoutProps) {
  const { top } = useSafeAreaInsets();
  const renderBanners = use(BannerRendererContext);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <TitleBar {...titleProps} />
        {renderBanners(query)}
        {toolbar}
      </View>
      <View style={styles.content}>{children}</View>
      {overlays}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: sizes.screenMargin },
  content: { flex: 1 },
});
