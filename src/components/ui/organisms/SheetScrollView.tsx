import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../../../theme/tokens';

/**
 * The keyboard shrinks a sheet, and iOS then leaves the focused input below the visible part. A
 * KeyboardAwareScrollView would scroll too far, because the sheet has already moved up.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visibleHeight = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput() {
      if (!content.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(content.current, (_left, top, _width, height) => {
        const hiddenHeight = top + height + spacing.sm - visibleHeight.current;
        if (hiddenHeight > 0) scrollView.current?.scrollTo({ y: hiddenHeight });
      });
    }
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (visibleHeight.current = nativeEvent.layout.height)}>
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
});
