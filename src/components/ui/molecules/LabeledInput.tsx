import type { ReactNode } from 'react';

import { spacing } from '../../../theme/tokens';
import { Column, Row, TextControl, Typography, type TextControlProps } from '../atoms';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown at the end of the label line, such as "86 / 3000". */
  counter?: string;
}

/** The label above any form control, and its hint or error below. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Column gap="sm">
      <Row spread>
        <Typography variant="smallLabel" color="muted" style={{ flexShrink: 1 }}>
          {label}
        </Typography>
        {counter !== undefined && (
          <Typography variant="small" color="muted">
            {counter}
          </Typography>
        )}
      </Row>
      {children}
      {note !== undefined && (
        <Typography
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={error ? 'red' : 'muted'}
          style={{ marginTop: -spacing.xs, marginBottom: spacing.xs }}>
          {note}
        </Typography>
      )}
    </Column>
  );
}

export type LabeledInputProps = FieldFrameProps & TextControlProps;

export function LabeledInput({ label, error, hint, counter, ...inputProps }: LabeledInputProps) {
  return (
    <FieldFrame label={label} error={error} hint={hint} counter={counter}>
      <TextControl
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
