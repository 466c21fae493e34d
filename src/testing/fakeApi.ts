import { AxiosError } from 'axios';

import { httpClient } from '../services/client';

/** Thrown by a handler, it answers with a problem. Any other thrown value is a network failure. */
export class ProblemResponse {
  constructor(
    readonly status,
    readonly code
  ) {}
}

/** Answers the app's requests from `handlers`, by "METHOD /path". An unlisted route is unreachable. */
export function installFakeApi(handlers) {
  httpClient.defaults.adapter = async (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    try {
      const handler = handlers[`${config.method.toUpperCase()} ${config.url}`];
      const data = await handler({ body, query: config.params, headers: config.headers });
      return { status: data === undefined ? 204 : 200, data, headers: {}, config };
    } catch (failure) {
      const response =
        failure instanceof ProblemResponse
          ? { status: failure.status, data: { code: failure.code } }
          : undefined;
      throw new AxiosError('request failed', 'ERR_NETWORK', config, undefined, response);
    }
  };
}
