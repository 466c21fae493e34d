import { useNavigation } from '@react-navigation/native';

import { showFailure } from '../../components/feedback';
import { useFileOpener, type RemoteFile } from '../../components/media/useFileOpener';
import { useCurrentUser } from '../../context/AccountContext';
import { registerStoredDocument } from '../../offline/storedDocuments';
import type { StudentDocument } from '../../services/documents';
import { buildMediaPath } from '../../services/media';

/** Downloads, opens and shares a document. Each action leaves a copy that opens offline. */
export function useDocumentFile(document: StudentDocument) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { fileKey, fileName, mime } = document;
  const file: RemoteFile = { id: fileKey, route: buildMediaPath(fileKey), fileName, mime };
  const { openFile, shareFile, storeFile, ...fileState } = useFileOpener(file);

  function runRegistered(action: () => Promise<unknown>) {
    return registerStoredDocument(userId, document).then(action, showFailure);
  }

  async function openImage() {
    if (await storeFile()) navigation.navigate('DocumentImage', { documentId: document.id });
  }

  return {
    ...fileState,
    file,
    downloadDocument: () => runRegistered(storeFile),
    shareDocument: () => runRegistered(shareFile),
    /** An image opens in the app, and a PDF in the phone's viewer. */
    openDocument: () => runRegistered(mime.startsWith('image/') ? openImage : openFile),
  };
}
