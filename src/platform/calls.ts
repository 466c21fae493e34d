export type CallAdapter = Record<string, never>;
