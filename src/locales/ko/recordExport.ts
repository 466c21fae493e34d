export const recordExport = { errors: {} };
