import { formatDecimal } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import { getFileExtension, MEGABYTE } from "../../../offline/uploads/mediaLimits";
import type { MediaRead } from "../../../types/api";

// At four bytes a character, the name stays within a file system's limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t("media.kilobytes", { size: Math.ceil(sizeBytes / 1024) })
    : t("media.megabytes", { size: formatDecimal(Math.ceil((sizeBytes / MEGABYTE) * 10) / 10) });
}

export function formatMediaName({ tag, fileName, kind }: MediaRead): string {
  return tag === "none" ? (fileName ?? t(`media.kinds.${kind}`)) : t(`media.pair.${tag}.name`);
}

/** Makes any text safe as the part of a file name before its extension. */
export function formatBaseName(text: string): string {
  const safeText = text.replace(/[\x00-\x1f\s\\/:*?"<>|#%[\]{}^`]+/g, " ");
  return Array.from(safeText).slice(0, MAX_BASE_NAME_LENGTH).join("").trim();
}

/** Replaces the extension of name, if it has one, with that of mimeType. */
export function formatFileName(name: string, mimeType: string): string {
  const baseName = formatBaseName(name.replace(/\.[a-z][a-z0-9]{2,3}$/i, ""));
  return `${baseName}.${getFileExtension(mimeType)}`;
}
