export const preferences = { errors: {} };
