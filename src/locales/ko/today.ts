export const today = { errors: {} };
