import { View } from 'react-native';

import { palette } from '../../../theme/tokens';

export function Separator() {
  return <View style={{ height: 1, backgroundColor: palette.line }} />;
}
