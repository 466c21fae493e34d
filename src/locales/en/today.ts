import type { today as korean } from '../ko/today';
import type { Translation } from '../translation';

export const today: Translation<typeof korean> = { errors: {} };
