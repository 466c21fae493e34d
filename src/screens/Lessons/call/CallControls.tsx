import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic, showErrorMessage } from '../../../components/feedback';
import {
  Glyph,
  showConfirmation,
  Tappable,
  Typography,
  type IconName,
} from '../../../components/ui';
import { getAdapters } from '../../../platform/adapters';
import type { CaptureDevice } from '../../../platform/calls';
import { palette, radii, sizes, spacing } from '../../../theme/tokens';
import type { CallSession, CallState } from './callSession';

const VARIANTS = {
  normal: { background: palette.overlayControl, color: palette.inverse },
  off: { background: palette.card, color: palette.navy },
  danger: { background: palette.red, color: palette.inverse },
};

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function CallButton(props: CallButtonProps) {
  const { icon, label, onPress, isOn, isDestructive, disabled } = props;
  const toggleVariant = isOn === false ? 'off' : 'normal';
  const { background, color } = VARIANTS[isDestructive ? 'danger' : toggleVariant];
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.button}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Glyph name={icon} size={22} color={color} />
      </View>
      <Typography variant="caption" color="inverse" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Tappable>
  );
}

/** The microphone, camera and flip buttons, which work before and during a call. */
export function DeviceButtons({ session, state }: { session: CallSession; state: CallState }) {
  const { t } = useTranslation();
  const { localMedia, isMicrophoneOn, isCameraOn } = state;

  function toggleDevice(device: CaptureDevice) {
    const status = localMedia?.devices[device];
    if (status === 'ready') session.toggleDevice(device);
    if (status === 'unavailable') showErrorMessage(t(`lessons.call.devices.${device}.unavailable`));
    if (status === 'denied') {
      showConfirmation({
        title: t(`common.permissions.${device}.title`),
        message: t(
          state.connection ? 'lessons.call.permissionHintInCall' : 'lessons.call.permissionHint'
        ),
        confirmLabel: t('common.permissions.openSettings'),
        onConfirm: () => getAdapters().system.openSettings(),
      });
    }
  }

  return (
    <>
      <CallButton
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        label={t('lessons.call.devices.microphone.label')}
        isOn={isMicrophoneOn}
        disabled={!localMedia}
        onPress={() => toggleDevice('microphone')}
      />
      <CallButton
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t('lessons.call.devices.camera.label')}
        isOn={isCameraOn}
        disabled={!localMedia}
        onPress={() => toggleDevice('camera')}
      />
      <CallButton
        icon="camera-reverse"
        label={t('lessons.call.flip')}
        disabled={!isCameraOn}
        onPress={() =>
          void session.flipCamera().catch(() => showErrorMessage(t('lessons.call.flipFailed')))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 80, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
