import { StyleSheet } from 'react-native';

import { Column, Glyph, Row, Typography } from '../../components/ui';
import { formatDate, joinDetails } from '../../locales/format';
import { formatAuthorName, formatStudentName } from '../../locales/names';
import type { Photo } from '../../services/photos';
import { palette, radii, spacing } from '../../theme/tokens';

export function PhotoCaption({ photo }: { photo: Photo }) {
  const { caption, takenAt, uploader, taggedStudents } = photo;
  return (
    <Column gap="xs" style={styles.panel}>
      {caption !== undefined && (
        <Typography variant="label" color="inverse">
          {caption}
        </Typography>
      )}
      <Typography variant="small" color="inverse">
        {joinDetails(formatDate(takenAt, 'dateWithWeekday'), formatAuthorName(uploader))}
      </Typography>
      {taggedStudents.length > 0 && (
        <Row gap="xs">
          <Glyph name="pricetag" size={13} color={palette.highlight} />
          <Typography variant="smallLabel" color="inverse" numberOfLines={2} style={styles.names}>
            {taggedStudents.map(formatStudentName).join(', ')}
          </Typography>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: palette.overlayControl,
    pointerEvents: 'none',
  },
  names: { flexShrink: 1 },
});
