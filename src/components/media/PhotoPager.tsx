import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useIsOffline } from '../../offline/connection';
import { buildMediaPath } from '../../services/media';
import { palette, sizes, spacing } from '../../theme/tokens';
import { ActionButton, IconAction, Row, Typography } from '../ui';
import { RemoteImage } from './RemoteImage';
import { useSavePhotos } from './useSavePhotos';

const MAX_ZOOM = 4;

interface PhotoPagerProps {
  imageKeys: string[];
  initialIndex: number;
  /** More images will follow `imageKeys`, so the count shows as "60+". */
  hasMore?: boolean;
  onIndexChange?: (index: number) => void;
  /** Text for the current photo, shown above "Save to device". */
  renderCaption?: (index: number) => ReactNode;
  /** A control at the top right. */
  renderAction?: (index: number) => ReactNode;
}

/** The full-screen viewer: swipe, pinch or double-tap to zoom, and save. */
export function PhotoPager({
  imageKeys,
  initialIndex,
  hasMore,
  onIndexChange,
  renderCaption,
  renderAction,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const { savePhotos, progress } = useSavePhotos();
  const count = imageKeys.length;

  // Gallery keeps the callback of its first render, so it receives only the state setter.
  const reportIndex = useEffectEvent(() => onIndexChange?.(index));
  useEffect(() => {
    reportIndex();
  }, [index]);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        ref={gallery}
        data={imageKeys}
        keyExtractor={(imageKey, position) => `${position}:${imageKey}`}
        renderItem={(imageKey) => <PagerPhoto imageKey={imageKey} />}
        initialIndex={initialIndex}
        windowSize={3}
        maxScale={MAX_ZOOM}
        onIndexChange={setIndex}
      />
      <Row spread style={[styles.bar, { top: insets.top + spacing.md }]}>
        <IconAction
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Typography
          role="heading"
          aria-label={t('media.photoNumber', { number: index + 1, count })}
          variant="label"
          color="inverse">
          {`${index + 1} / ${count}${hasMore ? '+' : ''}`}
        </Typography>
        <View style={styles.action}>{renderAction?.(index)}</View>
      </Row>
      <View style={[styles.bar, styles.footer, { bottom: Math.max(insets.bottom, spacing.xl) }]}>
        {renderCaption?.(index)}
        <Row spread>
          <IconAction
            variant="overlay"
            icon="chevron-back"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <ActionButton
            isCompact
            variant="light"
            icon="download-outline"
            label={t('media.saveToDevice')}
            isBusy={progress !== undefined}
            onPress={() => savePhotos(imageKeys.slice(index, index + 1))}
          />
          <IconAction
            variant="overlay"
            icon="chevron-forward"
            label={t('media.next')}
            disabled={index >= count - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </Row>
      </View>
    </View>
  );
}

/** The cached thumbnail shows at once, and offline; the full image covers it when it arrives. */
function PagerPhoto({ imageKey }: { imageKey: string }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isThumbnailLoaded, setIsThumbnailLoaded] = useState(false);
  const isOffline = useIsOffline();
  const path = buildMediaPath(imageKey);
  return (
    <View style={[styles.page, { width, height }]}>
      {!isThumbnailLoaded && isOffline && (
        <Typography color="inverseMuted">{t('common.offlineTitle')}</Typography>
      )}
      <RemoteImage
        path={path}
        contentFit="contain"
        style={styles.photo}
        onLoad={() => setIsThumbnailLoaded(true)}
      />
      <RemoteImage
        isFullSize
        allowDownscaling={false}
        path={path}
        contentFit="contain"
        style={styles.photo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.viewer, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
  photo: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
  bar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.lg },
  action: { minWidth: sizes.touchTarget },
});
