export const receipts = { errors: {} };
