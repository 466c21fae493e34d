import type { homeSchool as korean } from '../ko/homeSchool';
import type { Translation } from '../translation';

export const homeSchool: Translation<typeof korean> = { errors: {} };
