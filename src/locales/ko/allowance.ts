export const allowance = { errors: {} };
