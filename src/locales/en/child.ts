import type { child as korean } from '../ko/child';
import type { Translation } from '../translation';

export const child: Translation<typeof korean> = { errors: {} };
