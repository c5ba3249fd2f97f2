import { create as createAxios } from 'axios';

import { normalizeError } from './errors';
import type { Method, PathFor, RequestOptions, ResponseBody } from './types';

const API_BASE_PATH = '/api/v1';
const TIMEOUT_MS = 15_000;

/** The axios instance behind `api`, for interceptors and for replaying stored requests. */
export const httpClient = createAxios({
  timeout: TIMEOUT_MS,
  // Django reads a list from repeated keys: make=Hino&make=Isuzu.
  paramsSerializer: { indexes: null },
});

/** Sets the server's origin, such as `https://haulyard.example`. Each entry point calls it once. */
export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = `${serverUrl.replace(/\/$/, '')}${API_BASE_PATH}`;
}

export function getServerUrl(): string {
  const { baseURL } = httpClient.defaults;
  if (!baseURL) throw new Error('getServerUrl was called before setServerUrl');
  return baseURL.slice(0, -API_BASE_PATH.length);
}

type UntypedOptions = {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
};

async function sendRequest(method: Method, template: string, options: UntypedOptions = {}) {
  const { path = {}, query, body, signal } = options;
  const url = template.replace(/{(\w+)}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  try {
    const response = await httpClient.request({ method, url, params: query, data: body, signal });
    return response.data;
  } catch (error) {
    throw normalizeError(error);
  }
}

/** The options argument is required only when the operation has a required parameter or body. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

function createSender<M extends Method>(method: M) {
  return <Path extends PathFor<M>>(
    template: Path,
    ...[options]: OptionsArgument<RequestOptions<M, Path>>
  ): Promise<ResponseBody<M, Path>> => sendRequest(method, template, options as UntypedOptions);
}

/**
 * The API, typed by its OpenAPI file. Resolves to the response body and rejects with an ApiError.
 *
 * @example api.get('/listings/{id}', { path: { id }, query: { lat, lng }, signal })
 */
export const api = {
  get: createSender('get'),
  post: createSender('post'),
  put: createSender('put'),
  patch: createSender('patch'),
  delete: createSender('delete'),
};
