import type { preferences as korean } from '../ko/preferences';
import type { Translation } from '../translation';

export const preferences: Translation<typeof korean> = { errors: {} };
