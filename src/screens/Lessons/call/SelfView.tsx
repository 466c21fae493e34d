import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '../../../components/ui';
import { getAdapters } from '../../../platform/adapters';
import { palette } from '../../../theme/tokens';
import type { CallState } from './callSession';

/** The user's own camera, or an icon while it is off. */
export function SelfView({ state, style }: { state: CallState; style: StyleProp<ViewStyle> }) {
  const { StreamView } = getAdapters().calls;
  const stream = state.isCameraOn ? state.localMedia?.stream : undefined;
  return (
    <View style={[styles.frame, style]}>
      {stream && <StreamView isLocal stream={stream} isMirrored={state.isFrontCamera} />}
      {!stream && state.localMedia && (
        <Glyph name="videocam-off" size={32} color={palette.inverseMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.navy,
  },
});
