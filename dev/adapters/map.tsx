import type { MapAdapter } from '../../src/platform/map';

export const browserMap: MapAdapter = {};
