import { ActivityIndicator } from 'react-native';

import { useFileOpener } from '../../components/media/useFileOpener';
import { Glyph, IconTile, SummaryRow } from '../../components/ui';
import { WORKBOOK_MIME } from '../../services/roster';
import { palette } from '../../theme/tokens';

interface WorkbookRowProps {
  title: string;
  subtitle: string;
  route: string;
  fileName: string;
}

/** Downloads an .xlsx file that the server generates, and opens the share sheet. */
export function WorkbookRow({ title, subtitle, route, fileName }: WorkbookRowProps) {
  const { openFile, isDownloading } = useFileOpener(
    { id: route.replaceAll('/', '_'), route, fileName, mime: WORKBOOK_MIME },
    { forcesDownload: true }
  );
  return (
    <SummaryRow
      leading={<IconTile icon="document-text" tone="green" />}
      title={title}
      subtitle={subtitle}
      trailing={
        isDownloading ? (
          <ActivityIndicator aria-hidden color={palette.muted} />
        ) : (
          <Glyph name="share-outline" color={palette.muted} />
        )
      }
      disabled={isDownloading}
      onPress={openFile}
    />
  );
}
