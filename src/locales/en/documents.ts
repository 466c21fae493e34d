import type { documents as korean } from '../ko/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof korean> = { errors: {} };
