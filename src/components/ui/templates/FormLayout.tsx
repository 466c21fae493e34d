import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../../../theme/tokens';
import { ListLayout, type ListLayoutProps } from './ListLayout';

interface FormLayoutProps extends ListLayoutProps {
  /** The main action. It stays above the keyboard. */
  footer: ReactNode;
}

export function FormLayout({ footer, children, ...layoutProps }: FormLayoutProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.xl);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ListLayout {...layoutProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.md}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom }]}>
          {footer}
        </View>
      </KeyboardStickyView>
    </ListLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: palette.page,
  },
});
