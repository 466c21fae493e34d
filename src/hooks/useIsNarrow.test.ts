import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrow } from './useIsNarrow';

test.each([
  [390, 1, false],
  [390, 1.3, true],
  [320, 1, true],
])('a width of %d at a font scale of %d is narrow: %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useIsNarrow).result.current).toBe(expected);
});
