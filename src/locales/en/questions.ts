import type { questions as korean } from '../ko/questions';
import type { Translation } from '../translation';

export const questions: Translation<typeof korean> = { errors: {} };
