import type { gallery as korean } from '../ko/gallery';
import type { Translation } from '../translation';

export const gallery: Translation<typeof korean> = { errors: {} };
