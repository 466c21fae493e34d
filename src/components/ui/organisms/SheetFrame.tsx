import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, spacing } from '../../../theme/tokens';
import { IconAction, Row, Typography } from '../atoms';
import { useBottomClearance } from './BottomBar';
import { useModalPresence } from './useModalPresence';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 64;

interface SheetFrameProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onClosed?: () => void;
  /** Mounted inside the Modal, above the panel. */
  overlays?: ReactNode;
  children: ReactNode;
}

/** The backdrop, panel and title that ModalSheet and the prompts share. */
export function SheetFrame({
  isOpen,
  title,
  onClose,
  onClosed,
  overlays,
  children,
}: SheetFrameProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const presence = useModalPresence(isOpen, onClosed);
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(presence.visible ? 0 : SLIDE_DISTANCE, { duration: SLIDE_DURATION_MS }));
  }, [offset, presence.visible]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });
  const paddingBottom = useBottomClearance();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      {...presence}>
      {/* Android's gestures reach the content of a Modal only under a root view of its own. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.md - paddingBottom}
          style={styles.backdrop}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flex: 1, minHeight: top + spacing.md }}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom }, slideStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.titleRow}>
                  <Typography role="heading" variant="subheading" color="navy" style={styles.title}>
                    {title}
                  </Typography>
                  <IconAction
                    variant="plain"
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </Row>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {overlays}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.track,
  },
  titleRow: { marginRight: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
});
