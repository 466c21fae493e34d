import type { notices as korean } from '../ko/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof korean> = { errors: {} };
