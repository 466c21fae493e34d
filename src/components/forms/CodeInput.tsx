import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fieldLimits } from '../../services/generated/limits';
import { palette, radii, spacing } from '../../theme/tokens';
import { Typography } from '../ui';

export const CODE_LENGTH = fieldLimits.VerifyInput.code.maxLength;

/** Returns the code in typed or pasted text, such as "482 913" or a whole email. */
export function extractCode(text: string) {
  const normalized = text.normalize('NFKC');
  const wholeCode = normalized.match(new RegExp(`\\d{${CODE_LENGTH}}`))?.[0];
  return wholeCode ?? normalized.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  label: string;
  code: string;
  onChange: (code: string) => void;
  isInvalid?: boolean;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers all work. */
export function CodeInput({ label, code, onChange, isInvalid }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.active,
            ]}>
            <Typography variant="title" color="navy">
              {code[index]}
            </Typography>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.page,
  },
  active: { borderColor: palette.brandFill, backgroundColor: palette.card },
  invalid: { borderColor: palette.red },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
