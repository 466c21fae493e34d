import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, sizes, spacing } from '../../../theme/tokens';
import { ActionButton, type ActionButtonProps } from '../atoms';

interface FloatingButtonProps extends Pick<ActionButtonProps, 'label' | 'icon' | 'onPress'> {
  isAboveTabBar?: boolean;
}

export function FloatingButton({ isAboveTabBar, icon = 'add', ...props }: FloatingButtonProps) {
  const edgeOffset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const bottom = edgeOffset + (isAboveTabBar ? sizes.tabBar + spacing.md : spacing.xs);
  return <ActionButton icon={icon} {...props} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: sizes.screenMargin, ...floatingShadow },
});
