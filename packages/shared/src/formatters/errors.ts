import { ApiError, NetworkError } from "../http/errors";
import { findErrorText, t } from "../i18n/translate";
import { StorageError } from "../types/StorageError";

export function formatErrorCode(code: string): string {
  return findErrorText(code) ?? t("common.failures.unknown");
}

/** Returns the user-facing message for error. */
export function formatError(error: unknown): string {
  if (error instanceof ApiError) return formatErrorCode(error.body.code);
  if (error instanceof NetworkError) return t("common.failures.network");
  return error instanceof StorageError
    ? t("common.failures.storage")
    : t("common.failures.unknown");
}
