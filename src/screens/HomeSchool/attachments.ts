import { PDF_MIME } from '../../components/media/pickPdf';
import type { Mission } from '../../services/missions';

export function splitAttachments(attachments: Mission['attachments']) {
  return {
    imageKeys: attachments.filter(({ mime }) => mime !== PDF_MIME).map(({ key }) => key),
    pdfs: attachments.filter(({ mime }) => mime === PDF_MIME),
  };
}
