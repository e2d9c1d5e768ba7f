import { isAxiosError } from "axios";

import type { ErrorResponse } from "../types/api";

/** It omits 511, which is a captive portal's. */
const GATEWAY_STATUSES = [500, 502, 503, 504];

/** The response has the API's error envelope. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
  }
}

/** There is no response, or it did not originate from the API (a proxy, a captive portal). */
export class NetworkError extends Error {}

/** A 5xx response from a proxy whose server is down. */
class GatewayError extends NetworkError {}

/** Whether the server, or its proxy, was reached and answered with a 5xx status. */
export function isServerError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500;
  return (
    error instanceof GatewayError || (error instanceof NetworkError && isServerError(error.cause))
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.body.code === code;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  if (isErrorResponse(body)) return new ApiError(status, body);
  const message = `Response with status=${status} has no error envelope`;
  return GATEWAY_STATUSES.includes(status) ? new GatewayError(message) : new NetworkError(message);
}

export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  return error.response
    ? createResponseError(error.response.status, error.response.data)
    : new NetworkError(error.message);
}
