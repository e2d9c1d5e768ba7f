import { isAxiosError } from "axios";

import type { ErrorResponse } from "../types/api";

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

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.body.code === code;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  return isErrorResponse(body)
    ? new ApiError(status, body)
    : new NetworkError(`Response with status=${status} has no error envelope`);
}

export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  return error.response
    ? createResponseError(error.response.status, error.response.data)
    : new NetworkError(error.message);
}
