export const roster = { errors: {} };
