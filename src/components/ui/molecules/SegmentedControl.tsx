import { ScrollView, StyleSheet } from 'react-native';

import { getAdapters } from '../../../platform/adapters';
import { palette, radii, sizes, spacing } from '../../../theme/tokens';
import { Tappable, Typography } from '../atoms';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'tab' | 'radio' | 'checkbox' | 'button';
  /** An unselected chip is white on the page and grey on a card. */
  isOnCard?: boolean;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  isOnCard,
  accessibilityLabel,
}: ChoiceChipProps) {
  const unselectedColor = isOnCard ? palette.page : palette.card;
  return (
    <Tappable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      onPress={() => {
        getAdapters().system.playHaptic('selection');
        onPress();
      }}
      style={[styles.chip, { backgroundColor: isSelected ? palette.navy : unselectedColor }]}>
      <Typography variant="smallLabel" color={isSelected ? 'inverse' : 'muted'}>
        {label}
      </Typography>
    </Tappable>
  );
}

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** On a card it is a form control; on the page it switches the list below it. */
  isOnCard?: boolean;
  /** For a row of its own that can be wider than the screen: it scrolls through the margins. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isOnCard,
  isFullWidth,
}: SegmentedControlProps<Value>) {
  return (
    <ScrollView
      horizontal
      role={isOnCard ? 'radiogroup' : 'tablist'}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isFullWidth && { marginHorizontal: -sizes.screenMargin }]}
      contentContainerStyle={[
        styles.chips,
        isFullWidth && { paddingHorizontal: sizes.screenMargin },
      ]}>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role={isOnCard ? 'radio' : 'tab'}
          label={option.label}
          isSelected={option.value === value}
          isOnCard={isOnCard}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
