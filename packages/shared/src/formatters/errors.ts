import { StorageError } from "../types/StorageError";
import { ApiError, NetworkError } from "../http/errors";
import { findErrorText, t } from "../i18n/translate";

export function formatErrorCode(code: string): string {
  return findErrorText(code) ?? t("common.failures.unknown");
}

/** What happened and what to do, in the user's words. */
export function formatError(error: unknown): string {
  if (error instanceof ApiError) return formatErrorCode(error.body.code);
  if (error instanceof NetworkError) return t("common.failures.network");
  return error instanceof StorageError
    ? t("common.failures.storage")
    : t("common.failures.unknown");
}
