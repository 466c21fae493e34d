import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { subscribeToServerContact } from '../../offline/connection';
import { buildApiUrl, buildAuthHeaders } from '../../services/client';
import { palette } from '../../theme/tokens';

const FADE_DURATION_MS = 120;

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A media path or an `avatarUrl`. */
  path: string;
  /** Lists show thumbnails. Only the viewer loads the full image. */
  isFullSize?: boolean;
}

/** expo-image does not retry a failed load. `attemptCount` rises when the server next responds. */
function useLoadRetry() {
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) return undefined;
    return subscribeToServerContact(() => {
      setHasFailed(false);
      setAttemptCount((count) => count + 1);
    });
  }, [hasFailed]);
  return { attemptCount, reportFailure: () => setHasFailed(true) };
}

/** An image that needs the user's token. Its box is grey until it loads, so nothing shifts. */
export function RemoteImage({ path, isFullSize, style, onError, ...props }: RemoteImageProps) {
  const { attemptCount, reportFailure } = useLoadRetry();
  const source = useMemo(
    () => ({
      uri: buildApiUrl(isFullSize ? path : `${path}?variant=thumbnail`),
      headers: buildAuthHeaders(),
    }),
    [path, isFullSize]
  );
  return (
    <Image
      key={attemptCount}
      alt=""
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={[{ backgroundColor: palette.line }, style]}
      onError={(event) => {
        reportFailure();
        onError?.(event);
      }}
      {...props}
    />
  );
}
