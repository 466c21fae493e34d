export type MapAdapter = Record<string, never>;
