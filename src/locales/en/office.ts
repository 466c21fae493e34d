import type { office as korean } from '../ko/office';
import type { Translation } from '../translation';

export const office: Translation<typeof korean> = { errors: {} };
