import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../../../theme/tokens';

/** The distance from the bottom of the screen at which fixed content clears the home bar. */
export function useBottomClearance() {
  return Math.max(useSafeAreaInsets().bottom, spacing.xl);
}

/** Holds the main actions below content that scrolls by itself. */
export function BottomBar(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  return <View {...props} style={[styles.bar, { paddingBottom: useBottomClearance() }]} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: palette.page,
  },
});
