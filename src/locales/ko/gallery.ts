export const gallery = { errors: {} };
