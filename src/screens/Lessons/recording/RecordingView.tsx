import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyPlaceholder } from '../../../components/ui';
import { getAdapters } from '../../../platform/adapters';
import { buildApiUrl, buildAuthHeaders } from '../../../services/client';
import { MAX_RECORDING_BYTES, type Lesson } from '../../../services/lessons';
import { buildMediaPath, MEGABYTE } from '../../../services/media';
import { palette, radii } from '../../../theme/tokens';

const MAX_RECORDING_GIGABYTES = MAX_RECORDING_BYTES / MEGABYTE / 1024;

/** The player, or the reason why nothing plays. */
export function RecordingView({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { RecordingPlayer } = getAdapters().calls;
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const { recordingKey, canAttachRecording } = lesson;
  if (!recordingKey) {
    const texts = canAttachRecording
      ? {
          title: t('lessons.recording.addTitle'),
          hint: t('lessons.recording.addHint', { gigabytes: MAX_RECORDING_GIGABYTES }),
        }
      : { title: t('lessons.recording.emptyTitle'), hint: t('lessons.recording.emptyHint') };
    return (
      <View style={styles.card}>
        <EmptyPlaceholder icon="film" tone="blue" {...texts} />
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View style={styles.card}>
        <EmptyPlaceholder
          icon="alert-circle"
          tone="red"
          title={t('lessons.recording.playbackFailed')}
          hint={t('lessons.recording.playbackFailedHint')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }
  return (
    <View style={styles.player}>
      {isFocused && (
        <RecordingPlayer
          url={buildApiUrl(buildMediaPath(recordingKey))}
          headers={buildAuthHeaders()}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: palette.card },
  player: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.viewer,
  },
});
