import type { CallAdapter } from '../../src/platform/calls';

export const browserCalls: CallAdapter = {};
