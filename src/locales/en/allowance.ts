import type { allowance as korean } from '../ko/allowance';
import type { Translation } from '../translation';

export const allowance: Translation<typeof korean> = { errors: {} };
