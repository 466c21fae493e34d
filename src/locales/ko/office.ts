export const office = { errors: {} };
