import { formatError } from "@faunaday/shared/formatters/errors";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { ApiError, hasErrorCode } from "@faunaday/shared/http/errors";
import { t } from "@faunaday/shared/i18n/translate";

/** The file exceeds MAX_IMPORT_BYTES, so it was not uploaded. */
export class OversizedImportError extends Error {}

function findRowNumber(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const [fieldPath = ""] = Object.keys(error.body.fieldErrors ?? {});
  return /^rows\.(\d+)$/.exec(fieldPath)?.[1];
}

export function formatImportError(error: unknown): string {
  if (error instanceof OversizedImportError || hasErrorCode(error, "content_too_large")) {
    return t("dataTransfer.file.tooLarge");
  }
  const rowNumber = findRowNumber(error);
  return joinDetails(
    rowNumber && t("dataTransfer.problems.row", { rowNumber }),
    formatError(error),
  );
}
