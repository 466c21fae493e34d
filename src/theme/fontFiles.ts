import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from './tokens';

export const fontFiles = {
  ...Ionicons.font,
  [fonts.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fonts.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [fonts.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};
