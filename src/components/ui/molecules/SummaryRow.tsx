import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { palette, spacing } from '../../../theme/tokens';
import { Column, Glyph, Tappable, Typography, type TappableProps } from '../atoms';

export interface SummaryRowProps extends Pick<
  TappableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  disabled?: boolean;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default; pass null for nothing. */
  trailing?: ReactNode;
  /** A control of its own, placed beside the tappable area and not inside it. */
  action?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SummaryRow(props: SummaryRowProps) {
  const { title, subtitle, leading, trailing, action, isDestructive, onPress, ...accessibility } =
    props;
  const showsChevron = onPress && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      <Column fill gap="xxs">
        <Typography variant="label" color={isDestructive ? 'red' : 'text'} numberOfLines={2}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </Column>
      {showsChevron ? <Glyph name="chevron-forward" size={18} color={palette.muted} /> : trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={[styles.row, styles.content]} {...accessibility}>
          {content}
        </Tappable>
      ) : (
        <View style={[styles.row, styles.content]}>{content}</View>
      )}
      {action}
    </View>
  );
}

interface ToggleRowProps extends Pick<
  SummaryRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, disabled, ...rowProps }: ToggleRowProps) {
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: palette.track, true: palette.green }}
      thumbColor={palette.card}
      ios_backgroundColor={palette.track}
    />
  );
  return <SummaryRow {...rowProps} action={<View>{toggle}</View>} />;
}

interface CheckableRowProps extends Pick<
  SummaryRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function CheckableRow({ isChecked, ...rowProps }: CheckableRowProps) {
  const mark = (
    <Glyph
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? palette.navy : palette.muted}
    />
  );
  return <SummaryRow {...rowProps} aria-checked={isChecked} trailing={mark} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, minHeight: 56, paddingVertical: spacing.md },
});
