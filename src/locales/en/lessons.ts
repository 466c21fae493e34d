import type { lessons as korean } from '../ko/lessons';
import type { Translation } from '../translation';

export const lessons: Translation<typeof korean> = { errors: {} };
