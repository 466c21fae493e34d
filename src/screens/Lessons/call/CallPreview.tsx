import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton, FormLayout, MessageBanner, Row, Typography } from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { getAdapters } from '../../../platform/adapters';
import type { CaptureDevice } from '../../../platform/calls';
import { getSocket } from '../../../realtime/socket';
import { isJoinWindowOpen } from '../../../rules/joinWindow';
import type { Lesson } from '../../../services/lessons';
import { palette, radii, spacing } from '../../../theme/tokens';
import { LessonSummary } from '../LessonSummary';
import { describeJoinWindow } from '../lessonTexts';
import { DeviceButtons } from './CallControls';
import type { CallSession, CallState } from './callSession';
import type { DeviceStatus } from './localMedia';
import { SelfView } from './SelfView';

const PREVIEW_HEIGHT_FRACTION = 0.38;
const NO_CAMERA_HEIGHT_FRACTION = 0.2;

export interface CallViewProps {
  lesson: Lesson;
  session: CallSession;
  state: CallState;
}

/** The camera check before a call. Nothing is sent until the user joins. */
export function CallPreview({ lesson, session, state }: CallViewProps) {
  const { t } = useTranslation();
  const now = useServerNow(1000);
  const { height } = useWindowDimensions();
  const devices = state.localMedia?.devices;
  const isOpen = isJoinWindowOpen(lesson, now);
  const heightFraction =
    devices && devices.camera !== 'ready' ? NO_CAMERA_HEIGHT_FRACTION : PREVIEW_HEIGHT_FRACTION;

  function joinCall() {
    const socket = getSocket();
    if (socket) session.join(socket);
  }

  const footer = (
    <>
      <Typography variant="small" color="muted" align="center">
        {isOpen ? t('lessons.call.notRecorded') : describeJoinWindow(lesson, now)}
      </Typography>
      <ActionButton
        icon="videocam"
        label={t('lessons.call.joinNow')}
        isBusy={!devices}
        disabled={!isOpen}
        onPress={joinCall}
      />
    </>
  );

  return (
    <FormLayout title={t('lessons.call.title')} footer={footer}>
      <DeviceBanner device="camera" status={devices?.camera} />
      <DeviceBanner device="microphone" status={devices?.microphone} />
      <View style={styles.card}>
        <SelfView state={state} style={{ height: height * heightFraction }} />
        <Row style={styles.controls}>
          <DeviceButtons session={session} state={state} />
        </Row>
      </View>
      <LessonSummary lesson={lesson} />
    </FormLayout>
  );
}

function DeviceBanner({ device, status }: { device: CaptureDevice; status?: DeviceStatus }) {
  const { t } = useTranslation();
  if (!status || status === 'ready') return null;
  const settingsAction = {
    label: t('lessons.call.settings'),
    onPress: () => getAdapters().system.openSettings(),
  };
  return (
    <MessageBanner
      tone="amber"
      icon={device === 'camera' ? 'videocam-off' : 'mic-off'}
      message={t(`lessons.call.devices.${device}.${status}`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: palette.viewer },
  controls: { justifyContent: 'center', padding: spacing.md },
});
