export const notices = { errors: {} };
