import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, Row, Typography } from '../../components/ui';
import { formatDate } from '../../locales/format';
import type { GridHeading } from '../../rules/photoGrid';
import type { Photo, PhotoDay } from '../../services/photos';
import { sizes } from '../../theme/tokens';
import type { Selection } from './useSelection';

interface PhotoDayHeadingProps {
  heading: GridHeading<Photo>;
  /** The server's summary over all pages. A batch has none, because all of it is loaded. */
  day: PhotoDay | undefined;
  selection: Selection<Photo>;
  onToggleAll: () => void;
}

export function PhotoDayHeading({ heading, day, selection, onToggleAll }: PhotoDayHeadingProps) {
  const { t } = useTranslation();
  const { date, photos } = heading;
  const title = formatDate(date, 'dateWithWeekday');
  const caption = day ? day.caption : photos[0]?.caption;
  const countText = t('gallery.photoCount', { count: day?.photoCount ?? photos.length });
  const toggleLabel = selection.includesAll(photos)
    ? t('common.students.clearAll')
    : t('common.students.selectAll');
  return (
    <Row spread gap="md" style={styles.heading}>
      <Typography role="heading" variant="subheading" color="navy" style={styles.shrinking}>
        {title}
      </Typography>
      {selection.isActive ? (
        <ActionButton
          isCompact
          variant="text"
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          onPress={onToggleAll}
        />
      ) : (
        <Row fill style={styles.detail}>
          <Typography variant="small" color="muted" numberOfLines={1} style={styles.shrinking}>
            {caption}
          </Typography>
          <Typography variant="small" color="muted" style={styles.count}>
            {caption ? ` · ${countText}` : countText}
          </Typography>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  detail: { justifyContent: 'flex-end', minWidth: 80, gap: 0 },
  count: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
