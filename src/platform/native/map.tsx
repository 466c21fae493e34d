import type { MapAdapter } from '../map';

export const nativeMap: MapAdapter = {};
