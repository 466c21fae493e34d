import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { buildApiUrl, buildAuthHeaders } from '../../services/client';
import { palette } from '../../theme/tokens';

const FADE_DURATION_MS = 120;

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A media path or an `avatarUrl`. */
  path: string;
  /** Lists show thumbnails. Only the viewer loads the full image. */
  isFullSize?: boolean;
}

/** An image that needs the user's token. Its box is grey until it loads, so nothing shifts. */
export function RemoteImage({ path, isFullSize, style, ...props }: RemoteImageProps) {
  const source = useMemo(
    () => ({
      uri: buildApiUrl(isFullSize ? path : `${path}?variant=thumbnail`),
      headers: buildAuthHeaders(),
    }),
    [path, isFullSize]
  );
  return (
    <Image
      alt=""
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={[{ backgroundColor: palette.line }, style]}
      {...props}
    />
  );
}
