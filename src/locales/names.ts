import type { Author } from '../services/account';
import { getLocale, i18n } from './index';

export interface StudentNames {
  name: string;
  englishName: string;
}

const FIRST_HANGUL_SYLLABLE = 0xac00;
const LAST_HANGUL_SYLLABLE = 0xd7a3;
const FINAL_CONSONANT_COUNT = 28;

function isHangulName(name: string) {
  const lastCode = name.charCodeAt(name.length - 1);
  return lastCode >= FIRST_HANGUL_SYLLABLE && lastCode <= LAST_HANGUL_SYLLABLE;
}

/** 김서연 gives 서연, and "Seoyeon Kim" gives "Seoyeon". */
export function extractGivenName(name: string) {
  if (isHangulName(name)) return name.length === 3 ? name.slice(1) : name;
  return name.split(' ')[0] ?? name;
}

export function formatStudentName({ name, englishName }: StudentNames) {
  return getLocale() === 'en' && englishName ? englishName : name;
}

/** The name in the other language, which tells apart children who share a name. */
export function formatOtherStudentName(student: StudentNames) {
  return formatStudentName(student) === student.name ? student.englishName : student.name;
}

/** 서연이, 지우 or Seoyeon. A Hangul result ends in a vowel, so 가, 는 and 를 always fit it. */
export function formatFamiliarName(student: StudentNames) {
  const givenName = extractGivenName(formatStudentName(student));
  if (getLocale() !== 'ko' || !isHangulName(givenName)) return givenName;
  const syllableIndex = givenName.charCodeAt(givenName.length - 1) - FIRST_HANGUL_SYLLABLE;
  return syllableIndex % FINAL_CONSONANT_COUNT === 0 ? givenName : `${givenName}이`;
}

/** The office types the grade freely, such as "4" or "중1". Only a bare number gets a unit. */
export function formatGrade(grade: string) {
  return /^\d+$/.test(grade) ? i18n.t('child.grade', { grade }) : grade;
}

export function formatAuthorName({ displayName }: Pick<Author, 'displayName'>) {
  return displayName || i18n.t('common.deletedUser');
}
