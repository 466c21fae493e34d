export const homeSchool = { errors: {} };
