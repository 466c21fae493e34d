import type { roster as korean } from '../ko/roster';
import type { Translation } from '../translation';

export const roster: Translation<typeof korean> = { errors: {} };
