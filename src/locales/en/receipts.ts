import type { receipts as korean } from '../ko/receipts';
import type { Translation } from '../translation';

export const receipts: Translation<typeof korean> = { errors: {} };
