import {
  create as createAxios,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from "axios";

import { APP_VERSION } from "./appVersion";
import { convertRequestError, NetworkError } from "./errors";

export const REQUEST_TIMEOUT_MS = 20_000;

export type HttpClient = AxiosInstance;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a token that has most of its lifetime left. */
  getFreshAccessToken(): Promise<string>;
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export interface ServerConnection {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
}

interface HttpClientOptions {
  tokens?: AccessTokenSource;
  orgId?: string;
}

function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== "object") {
    throw new NetworkError(`Response with status=${response.status} is not JSON`);
  }
  return response;
}

/** Requests reject with ApiError or NetworkError. A 401 is retried once after a token refresh. */
export function createHttpClient(
  connection: ServerConnection,
  { tokens, orgId }: HttpClientOptions = {},
): HttpClient {
  const client = createAxios({
    baseURL: connection.apiUrl,
    adapter: connection.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { "X-App-Version": APP_VERSION, ...(orgId && { "X-Organisation-Id": orgId }) },
  });
  if (tokens) addTokenInterceptors(client, tokens);
  client.interceptors.response.use(requireJsonBody, (error) =>
    Promise.reject(convertRequestError(error)),
  );
  return client;
}

function addTokenInterceptors(client: AxiosInstance, tokens: AccessTokenSource): void {
  client.interceptors.request.use(async (request) => {
    request.headers.Authorization = `Bearer ${await tokens.getAccessToken()}`;
    return request;
  });

  // It has no interceptors, so a second 401 is final.
  const retryClient = createAxios();
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const rejectedToken = String(error.config.headers.Authorization).replace("Bearer ", "");
    error.config.headers.Authorization = `Bearer ${await tokens.refreshAccessToken(rejectedToken)}`;
    return retryClient.request(error.config);
  });
}
