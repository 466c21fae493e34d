import { formatDay, joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import type { StudentDocument } from '../../services/documents';

/** Returns who uploaded the document, and when. */
export function describeOrigin({ uploader, createdAt }: StudentDocument) {
  return joinDetails(formatAuthorName(uploader), formatDay(createdAt));
}
