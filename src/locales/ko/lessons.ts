export const lessons = { errors: {} };
