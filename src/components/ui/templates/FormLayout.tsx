import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../../theme/tokens';
import { BottomBar, useBottomClearance } from '../organisms';
import { ListLayout, type ListLayoutProps } from './ListLayout';

interface FormLayoutProps extends ListLayoutProps {
  /** The main action. It stays above the keyboard. */
  footer: ReactNode;
}

export function FormLayout({ footer, children, ...layoutProps }: FormLayoutProps) {
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ListLayout {...layoutProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.md}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomClearance - spacing.md }}>
        <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      </KeyboardStickyView>
    </ListLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
});
