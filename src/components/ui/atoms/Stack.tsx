import { View, type FlexAlignType, type ViewProps } from 'react-native';

import { spacing } from '../../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: StackProps) {
  return (
    <View
      style={[{ gap: gap && spacing[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and the last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}
