import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../../theme/tokens';
import { Typography } from './Typography';

const MAX_SHOWN_COUNT = 99;

/** A number on the top right corner of its parent. It shows nothing for 0. */
export function CountBubble({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.bubble}>
      <Typography variant="caption" color="inverse" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.brandFill,
  },
});
