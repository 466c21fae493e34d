import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/ui';
import { sizes, spacing } from '../../theme/tokens';

/** Holds the main actions below a list that scrolls by itself. */
export function BottomBar({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.xl);
  return (
    <Column
      gap="sm"
      style={{ paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom }}>
      {children}
    </Column>
  );
}
