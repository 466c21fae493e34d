import type { DateTimePickerProps } from '../../src/platform/adapters';
import { fonts, palette, radii, spacing } from '../../src/theme/tokens';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimum,
  maximum,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minimum}
      max={maximum}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1.5px solid ${palette.navy}`,
        borderRadius: radii.tile,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
