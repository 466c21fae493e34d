import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { floatingShadow, palette, radii, sizes, spacing } from '../../../theme/tokens';
import { Glyph, Row, Typography, type IconName } from '../atoms';

function renderToast(message: string | undefined, icon: IconName, backgroundColor: string) {
  return (
    <Row role="alert" style={[styles.toast, { backgroundColor }]}>
      <Glyph name={icon} color={palette.inverse} />
      <Typography variant="label" color="inverse" style={styles.message}>
        {message}
      </Typography>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && renderToast(text1, 'checkmark-circle', palette.text),
  error: ({ text1, isVisible }) => isVisible && renderToast(text1, 'alert-circle', palette.red),
};

/** Mounted at the root and in each sheet, because a sheet covers the root. The last one mounted shows. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + sizes.touchTarget + spacing.xl}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  message: { flexShrink: 1 },
});
