import type { Role } from '../services/account';
import type { Section } from '../services/alerts';
import type { UpdateKind } from '../services/updates';

/** The sections that have their own screen, in the order in which they are listed. */
export const CONTENT_SECTIONS = [
  'academic',
  'life',
  'questions',
  'allowance',
  'home_school',
  'gallery',
  'lessons',
  'notices',
  'documents',
] as const;

// These decide which controls to show. The server decides what is allowed.

export function isTeacher(role: Role) {
  return role === 'korean_teacher' || role === 'foreign_teacher';
}

export function canPostUpdate(role: Role, kind: UpdateKind) {
  return kind === 'life' ? role === 'korean_teacher' : isTeacher(role);
}

export function canTranslate(role: Role) {
  return role === 'korean_teacher';
}

export function canOpenSection(role: Role, section: Section | 'map') {
  return role !== 'foreign_teacher' || (section !== 'allowance' && section !== 'documents');
}
