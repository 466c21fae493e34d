import type { recordExport as korean } from '../ko/recordExport';
import type { Translation } from '../translation';

export const recordExport: Translation<typeof korean> = { errors: {} };
