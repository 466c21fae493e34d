import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { StudentPortrait } from '../../components/students/StudentPortrait';
import {
  ActionButton,
  IconTile,
  ModalSheet,
  RowGroup,
  SummaryRow,
  Typography,
} from '../../components/ui';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import { spacing } from '../../theme/tokens';
import { useStudentsWithoutPhotos } from './queries';

interface PhotoCoverageCardProps {
  sessionId: string;
  /** Undefined for a user who cannot upload. */
  onUpload: (() => void) | undefined;
}

/** Tells staff which of their children are tagged in no photo this week. */
export function PhotoCoverageCard({ sessionId, onUpload }: PhotoCoverageCardProps) {
  const { t } = useTranslation();
  const { query, items: students } = useStudentsWithoutPhotos(sessionId);
  const [isOpen, setIsOpen] = useState(false);
  if (!query.data) return null;

  const uploadButton = onUpload && (
    <ActionButton
      icon="cloud-upload-outline"
      label={t('gallery.upload.title')}
      onPress={() => {
        setIsOpen(false);
        onUpload();
      }}
    />
  );

  return (
    <View style={{ marginBottom: spacing.sm }}>
      <RowGroup>
        {students.length > 0 ? (
          <SummaryRow
            leading={<IconTile icon="camera" tone="amber" />}
            title={t('gallery.coverage.missing', { count: students.length })}
            subtitle={students.map(formatStudentName).join(', ')}
            onPress={() => setIsOpen(true)}
          />
        ) : (
          <SummaryRow
            leading={<IconTile icon="checkmark-circle" tone="green" />}
            title={t('gallery.coverage.complete')}
          />
        )}
      </RowGroup>
      <ModalSheet
        hasOwnScrolling
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('gallery.coverage.title')}
        footer={uploadButton}>
        <Typography color="muted">{t('gallery.coverage.hint')}</Typography>
        <FlatList
          data={students}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
          renderItem={({ item: student }) => (
            <SummaryRow
              leading={<StudentPortrait student={student} />}
              title={formatStudentName(student)}
              subtitle={formatOtherStudentName(student)}
            />
          )}
        />
      </ModalSheet>
    </View>
  );
}
