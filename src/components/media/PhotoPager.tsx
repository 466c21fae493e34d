import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { palette, radii, sizes, spacing } from '../../theme/tokens';
import { ActionButton, IconAction, Row, Typography, useBottomClearance } from '../ui';
import { PagerPhoto } from './PagerPhoto';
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
  const { top } = useSafeAreaInsets();
  const bottom = useBottomClearance();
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
        keyExtractor={(imageKey, imageIndex) => `${imageIndex}:${imageKey}`}
        renderItem={(imageKey) => <PagerPhoto imageKey={imageKey} />}
        initialIndex={initialIndex}
        windowSize={3}
        maxScale={MAX_ZOOM}
        onIndexChange={setIndex}
      />
      <Row spread style={[styles.bar, { top: top + spacing.md }]}>
        <IconAction
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <View style={styles.counter}>
          <Typography
            role="heading"
            aria-label={t('media.photoNumber', { number: index + 1, count })}
            variant="label"
            color="inverse">
            {`${index + 1} / ${count}${hasMore ? '+' : ''}`}
          </Typography>
        </View>
        <View style={styles.action}>{renderAction?.(index)}</View>
      </Row>
      <View style={[styles.bar, styles.footer, { bottom }]}>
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

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.viewer, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  // A tall or zoomed photo lies behind the text.
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.overlayControl,
  },
  footer: { gap: spacing.lg },
  action: { minWidth: sizes.touchTarget },
});
