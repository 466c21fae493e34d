import type { roster as korean } from '../ko/roster';
import type { Translation } from '../translation';

export const roster: Translation<typeof korean> = {
  title: 'Import roster',
  headline: 'Enroll everyone from one file',
  formats: 'An .xlsx or .csv file of up to {{megabytes}} MB',
  template: 'Get the template',
  templateHint: 'Fill it in on a computer',
  templateFileName: 'roster-template.xlsx',
  rulesTitle: 'Good to know',
  rules: {
    columns: 'Student ID and Name are required. Columns can be in any order.',
    students: 'A known student ID updates that student and adds no duplicate.',
    parents: 'Siblings with the same parent email share one account.',
    teachers: 'A teacher in the roster must already have an account.',
    preview: 'Nothing changes until you confirm the preview.',
  },
  pickFile: 'Choose a file',
  pickAnotherFile: 'Choose another file',
  checking: 'Checking the file',
  previewTitle: 'Roster preview',
  summary: {
    newStudents: 'New students',
    updatedStudents: 'Changed',
    newParents: 'New parents',
  },
  actions: {
    create: 'New',
    update: 'Changed',
    unchanged: 'No change',
  },
  links: {
    new_account: 'New parent: {{email}}',
    parent: 'Links parent: {{email}}',
    teacher: 'Assigns teacher: {{email}}',
    skipped_removed: 'Skipped, because it was unlinked earlier: {{email}}',
    skipped_deactivated: 'Skipped, because the account is deactivated: {{email}}',
  },
  consentKept: 'Photo consent stays as the parent set it',
  rowNumber: 'Row {{number}}',
  wholeRow: 'Whole row',
  toFix: 'To fix',
  errorSummary:
    '{{count}} problems were found, so nothing was imported. Fix the file and choose it again.',
  errorSummary_one:
    '1 problem was found, so nothing was imported. Fix the file and choose it again.',
  errorsTruncated: 'Only the first {{count}} are listed.',
  ignoredColumns: 'Ignored columns: {{titles}}',
  withoutParent: '{{count}} new students will have no parent.',
  withoutParent_one: '1 new student will have no parent.',
  skippedLinks: "{{count}} links are skipped. Add them on the students' pages if you want them.",
  skippedLinks_one: "1 link is skipped. Add it on the student's page if you want it.",
  nothingToChange: 'Everyone is already enrolled, so nothing would change.',
  apply: 'Import {{count}} students',
  apply_one: 'Import 1 student',
  appliedTitle: 'Roster imported',
  appliedHint:
    'New students: {{newStudentCount}} · Changed: {{updatedStudentCount}}\nNew parents: {{newParentCount}}',
  errors: {
    roster_empty: 'The file has no students. Add them below the header row.',
    roster_no_header: 'No header row was found. It must name the columns Student ID and Name.',
    roster_encoding: 'The text encoding is not recognized. Save the file as .xlsx or CSV UTF-8.',
    roster_unreadable: 'The file is damaged, or is not an .xlsx or .csv file.',
    roster_xls_or_password:
      'This is an old .xls workbook, or it has a password. Save it as .xlsx without one.',
    roster_too_many_rows: 'A roster can have up to {{maxRows}} rows. Split the file.',
    roster_too_complex:
      'The file has too many columns or too much content. Copy the roster into the template.',
    roster_multiple_sheets:
      "More than one sheet holds a roster ({{sheets}}). Keep only this session's sheet.",
    roster_unbalanced_quote:
      'A quotation mark (") in row {{rowNumber}} is not closed. Fix it, or save the file as .xlsx.',
  },
};
