import type { child as korean } from '../ko/child';
import type { Translation } from '../translation';

export const child: Translation<typeof korean> = {
  title: 'Child profile',
  grade: 'Grade {{grade}}',
  picker: {
    all: 'All',
    emptyTitle: 'No children to choose',
    emptyHint: 'Children appear here once they are enrolled.',
  },
  health: {
    allergies: 'Allergies',
    allergiesExample: 'For example: Shrimp causes hives',
    medication: 'Medication',
    medicationExample: 'For example: One allergy tablet after dinner',
    blank: 'Nothing noted',
    editedBy: 'Edited by {{name}}',
    emptyForEditor:
      "Note any allergies or medication. Your child's teachers and the office can read it.",
    emptyForReader: 'The parents have not written a health note.',
    write: 'Write a health note',
    edit: 'Edit health note',
    editHint: "Your child's teachers get an alert when you save.",
    conflict: 'The note changed while you were writing. Check that your text misses nothing below.',
    keepStored: 'Discard mine',
    replace: 'Replace with my text',
  },
  consent: {
    title: 'Photo consent',
    toggle: 'Show to other families',
    granted: 'Given',
    withheld: 'Not given',
    grantedHint:
      'Every family in the camp sees the photos in which {{name}} is tagged, unless a child without consent is tagged too.',
    withheldHint:
      'A photo in which {{name}} is tagged is seen only by the families of the children tagged in it, and by staff.',
    scope:
      'This also applies to photos already in the gallery. Once a parent has chosen, the office cannot change it.',
    confirmRefusal: 'Choose to keep them private',
    grantTitle: 'Show photos of {{name}} to other families?',
    grantHint:
      'Other families in the camp can then see and save them, earlier ones included. You can turn this off at any time, but saved copies stay with them.',
    grant: 'Show photos',
  },
  errors: {
    health_note_changed: 'Not saved, because the note has changed. Your text is still here.',
  },
};
