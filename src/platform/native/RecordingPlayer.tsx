import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { RecordingPlayerProps } from '../calls';

/** Streams with range requests and without a disk cache, so nothing remains after sign-out. */
export function RecordingPlayer({ url, headers, onError }: RecordingPlayerProps) {
  const player = useVideoPlayer({ uri: url, headers, useCaching: false }, (newPlayer) => {
    // On iOS, this mode plays in the playback audio category, which the silent switch does not mute.
    newPlayer.audioMixingMode = 'doNotMix';
  });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return <VideoView nativeControls player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
