export const campMap = { errors: {} };
