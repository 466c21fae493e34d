import { StyleSheet, View } from 'react-native';

import { Glyph } from '../../components/ui';
import { palette, radii, spacing } from '../../theme/tokens';

/** The check circle on the top right corner of a photo. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Glyph name="checkmark" size={16} color={palette.inverse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.scrim,
  },
  selected: { backgroundColor: palette.brandFill },
});
