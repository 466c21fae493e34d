import type { documents as korean } from '../ko/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof korean> = {
  types: {
    e_ticket: 'E-ticket',
    camp_contract: 'Camp contract',
    school_contract: 'School contract',
    enrollment_cert: 'Enrollment certificate',
    other: 'Other',
  },
  emptyTitle: 'No documents yet',
  emptyHint: 'Contracts, e-tickets and certificates appear here.',
  emptyUploadHint: 'Contracts and e-tickets appear here. You can also upload a photo or a PDF.',
  seeAll: 'See all documents',
  open: 'Open',
  share: 'Share',
  download: 'Download',
  downloadHint: 'To open it without a connection',
  menu: 'More for {{title}}',
  deleteTitle: 'Delete this document?',
  deleteHint: 'It is deleted for parents and teachers alike.',
  upload: 'Upload',
  resumeUpload: 'Continue upload',
  uploadTitle: 'Upload for {{name}}',
  changeFile: 'Change file',
  typeField: 'Type',
  titleField: 'Title',
  titleHint: 'For example: Passport copy',
  submit: 'Add document',
  uploadFailed: 'The file did not upload. Your draft is saved.',
  uploaded: 'Document added',
};
