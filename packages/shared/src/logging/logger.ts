/** The app's only log output. A message may name ids and counts, but no record content or token. */
import { ApiError, NetworkError } from "../http/errors";

/** For an error that is neither shown to the user nor rethrown. */
export function logError(message: string, error: unknown): void {
  console.error(message, error);
}

/** Skips failed requests: being offline is a normal state, and the server logs its own errors. */
export function logLocalError(message: string, error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) logError(message, error);
}
