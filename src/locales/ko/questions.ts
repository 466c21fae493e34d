export const questions = { errors: {} };
