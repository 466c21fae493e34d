import { Text, type TextProps } from 'react-native';

import { palette, textStyles, type ColorName, type TextVariant } from '../../../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TypographyProps) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
