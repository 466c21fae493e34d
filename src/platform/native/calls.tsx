import type { CallAdapter } from '../calls';

export const nativeCalls: CallAdapter = {};
