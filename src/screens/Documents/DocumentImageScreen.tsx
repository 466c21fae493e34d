import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconAction, ListLayout, ScrollLayout } from '../../components/ui';
import type { ScreenProps } from '../../navigation/stack';
import { getAdapters } from '../../platform/adapters';
import type { StudentDocument } from '../../services/documents';
import { palette } from '../../theme/tokens';
import { useDocument } from './queries';
import { useDocumentFile } from './useDocumentFile';

const MAX_ZOOM = 5;

/** Shows the stored copy of a photographed document, so it needs no connection. */
export function DocumentImageScreen({ route }: ScreenProps<'DocumentImage'>) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  return query.data ? (
    <StoredImage document={query.data} />
  ) : (
    <ScrollLayout title={t('common.sections.documents')} query={query} />
  );
}

function StoredImage({ document }: { document: StudentDocument }) {
  const { t } = useTranslation();
  const { path, shareDocument } = useDocumentFile(document);
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <ListLayout
      title={document.title}
      trailing={
        <IconAction icon="share-outline" label={t('documents.share')} onPress={shareDocument} />
      }>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && (
          <ResumableZoom maxScale={MAX_ZOOM}>
            <Image
              accessibilityLabel={document.title}
              source={getAdapters().files.getUri(path)}
              // A disk cache would keep a second copy after the document is deleted.
              cachePolicy="none"
              allowDownscaling={false}
              contentFit="contain"
              style={{ width: frame.width, height: frame.height }}
            />
          </ResumableZoom>
        )}
      </View>
    </ListLayout>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.viewer },
});
