import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, radii, spacing, textStyles } from '../../../theme/tokens';
import { MAX_FONT_SCALE } from './Typography';

export interface TextControlProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

export function TextControl({ isInvalid, style, onFocus, onBlur, ...props }: TextControlProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    // A line height pushes the text of a one-line input off center on iOS.
    fontFamily: textStyles.post.fontFamily,
    fontSize: textStyles.post.fontSize,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.page,
    color: palette.text,
  },
  multiline: { minHeight: 120, lineHeight: textStyles.post.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: palette.navy },
  invalid: { borderColor: palette.red },
});
