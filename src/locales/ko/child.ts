export const child = { errors: {} };
