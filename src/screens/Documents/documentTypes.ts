import type { IconName } from '../../components/ui';
import type { DocumentType, StudentDocument } from '../../services/documents';

/** In display order. The e-ticket is first, since it is needed in a hurry. */
export const DOCUMENT_TYPES: DocumentType[] = [
  'e_ticket',
  'camp_contract',
  'school_contract',
  'enrollment_cert',
  'other',
];

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  e_ticket: 'airplane',
  camp_contract: 'reader',
  school_contract: 'school',
  enrollment_cert: 'ribbon',
  other: 'document-text',
};

/** Keeps the order within each type. */
export function sortByType(documents: StudentDocument[]) {
  return DOCUMENT_TYPES.flatMap((type) => documents.filter((document) => document.type === type));
}
