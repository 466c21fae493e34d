import { useNavigation } from '@react-navigation/native';
import { differenceInSeconds, isBefore } from 'date-fns';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row, Tag, Typography } from '../../../components/ui';
import { useCurrentUser } from '../../../context/AccountContext';
import { useOngoingTask } from '../../../hooks/useOngoingTask';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatCountdown } from '../../../locales/format';
import { getAdapters } from '../../../platform/adapters';
import type { Lesson } from '../../../services/lessons';
import { palette, radii, sizes, spacing } from '../../../theme/tokens';
import { CounterpartPortrait } from '../LessonSummary';
import { formatCounterpartName } from '../lessonTexts';
import type { ConnectionState } from './callConnection';
import { CallButton, DeviceButtons } from './CallControls';
import type { CallViewProps } from './CallPreview';
import { SelfView } from './SelfView';

const ENDING_SOON_SECONDS = 120;

export function ActiveCall(props: CallViewProps & { connection: ConnectionState }) {
  const { lesson, session, state, connection } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { top, bottom } = useSafeAreaInsets();
  useOngoingTask({
    title: t('lessons.call.leaveTitle'),
    message: t('lessons.call.leaveHint'),
    confirmLabel: t('lessons.call.leaveConfirm'),
  });

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <Row spread gap="md" style={styles.header}>
        <Typography
          role="heading"
          variant="subheading"
          color="inverse"
          numberOfLines={1}
          style={styles.name}>
          {formatCounterpartName(lesson, role)}
        </Typography>
        <RemainingTime lesson={lesson} />
      </Row>
      <View style={styles.videoArea}>
        <PeerView lesson={lesson} connection={connection} />
        <SelfView state={state} style={styles.selfView} />
      </View>
      <Row gap="xs" align="flex-start" style={styles.controls}>
        <DeviceButtons session={session} state={state} />
        <CallButton
          icon={state.isSpeakerOn ? 'volume-high' : 'ear'}
          label={t('lessons.call.speaker')}
          isOn={state.isSpeakerOn}
          onPress={session.toggleSpeaker}
        />
        <CallButton
          isDestructive
          icon="exit"
          label={t('lessons.call.leave')}
          onPress={navigation.goBack}
        />
      </Row>
    </View>
  );
}

function RemainingTime({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const now = useServerNow(1000);
  const isEarly = isBefore(now, lesson.startAt);
  const secondCount = Math.max(
    differenceInSeconds(isEarly ? lesson.startAt : lesson.endAt, now),
    0
  );
  const time = formatCountdown(secondCount);
  return (
    <Typography
      role="timer"
      variant="label"
      color={!isEarly && secondCount <= ENDING_SOON_SECONDS ? 'highlight' : 'inverseMuted'}
      style={styles.timer}>
      {isEarly ? t('lessons.call.untilStart', { time }) : t('lessons.call.remaining', { time })}
    </Typography>
  );
}

function PeerView({ lesson, connection }: { lesson: Lesson; connection: ConnectionState }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { StreamView } = getAdapters().calls;
  const { status, peerMedia, remoteStream } = connection;
  const isConnected = status === 'connected';
  const name = formatCounterpartName(lesson, role);
  return (
    <>
      {remoteStream && <StreamView isLocal={false} stream={remoteStream} />}
      {!(isConnected && peerMedia?.isCameraOn) && (
        <Column align="center" gap="lg" style={styles.placeholder}>
          <CounterpartPortrait lesson={lesson} size={88} />
          <Column role="status" aria-live="polite" gap="xs">
            <Typography variant="subheading" color="inverse" align="center">
              {t(`lessons.call.statuses.${status}.title`, { name })}
            </Typography>
            <Typography color="inverseMuted" align="center">
              {t(`lessons.call.statuses.${status}.hint`)}
            </Typography>
          </Column>
          {(status === 'connecting' || status === 'reconnecting') && (
            <ActivityIndicator aria-hidden color={palette.inverse} />
          )}
        </Column>
      )}
      {isConnected && !peerMedia?.isMicrophoneOn && (
        <View role="status" style={styles.mutedTag}>
          <Tag tone="inverse" icon="mic-off" label={t('lessons.call.peerMuted', { name })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.viewer },
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.lg },
  name: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
  videoArea: {
    flex: 1,
    marginHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  placeholder: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
    backgroundColor: palette.navy,
  },
  mutedTag: { position: 'absolute', top: spacing.lg, left: spacing.lg, maxWidth: '90%' },
  selfView: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: '26%',
    aspectRatio: 3 / 4,
    borderRadius: radii.card,
    backgroundColor: palette.viewer,
  },
  controls: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
