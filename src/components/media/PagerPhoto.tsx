import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOffline } from '../../offline/connection';
import { buildMediaPath } from '../../services/media';
import { palette, spacing } from '../../theme/tokens';
import { Glyph, Typography } from '../ui';
import { RemoteImage } from './RemoteImage';

/** The cached thumbnail shows at once, and offline; the full image covers it when it arrives. */
export function PagerPhoto({ imageKey }: { imageKey: string }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useIsOffline();
  const imageProps = {
    path: buildMediaPath(imageKey),
    contentFit: 'contain',
    style: styles.photo,
    onLoad: () => setIsLoaded(true),
  } as const;

  function renderPlaceholder() {
    if (!isOffline && !hasFailed)
      return <ActivityIndicator aria-label={t('common.loading')} color={palette.inverseMuted} />;
    return (
      <>
        <Glyph
          name={isOffline ? 'cloud-offline-outline' : 'image-outline'}
          size={40}
          color={palette.inverseMuted}
        />
        <Typography color="inverseMuted" align="center">
          {isOffline ? t('common.offlineTitle') : t('common.loadFailed')}
        </Typography>
      </>
    );
  }

  return (
    <View style={[styles.page, { width, height }]}>
      {!isLoaded && renderPlaceholder()}
      <RemoteImage {...imageProps} />
      <RemoteImage
        isFullSize
        allowDownscaling={false}
        onError={() => setHasFailed(true)}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  photo: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
});
