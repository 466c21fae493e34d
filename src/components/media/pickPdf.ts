import { importAttachment, type Attachment } from '../../offline/attachments';
import { getAdapters } from '../../platform/adapters';
import { assertFileSize, MAX_PDF_BYTES } from '../../services/media';
import { showFailure } from '../feedback';

export const PDF_MIME = 'application/pdf';

/** Returns undefined if the user cancels, or if the file is refused, which a toast then explains. */
export async function pickPdf(userId: string): Promise<Attachment | undefined> {
  try {
    const file = await getAdapters().picker.pickDocument([PDF_MIME]);
    if (!file) return undefined;
    assertFileSize(file, MAX_PDF_BYTES);
    return await importAttachment(userId, { uri: file.uri, name: file.name, mime: PDF_MIME });
  } catch (error) {
    showFailure(error);
    return undefined;
  }
}
