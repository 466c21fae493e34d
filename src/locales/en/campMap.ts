import type { campMap as korean } from '../ko/campMap';
import type { Translation } from '../translation';

export const campMap: Translation<typeof korean> = { errors: {} };
