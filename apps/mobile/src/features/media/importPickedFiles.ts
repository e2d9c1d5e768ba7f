import type { LocalFile } from "@faunaday/shared/domains/records/actions/media";
import { formatFileName, formatFileSize } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import {
  detectMimeType,
  getMediaKind,
  MAX_BYTES_BY_KIND,
} from "@faunaday/shared/offline/uploads/mediaLimits";
import { compact } from "es-toolkit";

import type { PickedFile } from "@/platform/mediaPicking";
import { showMessage } from "@/stores/feedback";

type ImportResult = { file: LocalFile; refusal?: never } | { file?: never; refusal: string };

async function importPickedFile(
  { uploadQueue }: Workspace,
  { uri, fileName, sizeBytes, header }: PickedFile,
): Promise<ImportResult> {
  const name = fileName ?? t("media.refused.unnamedFile");
  const mimeType = detectMimeType(header);
  if (!mimeType) return { refusal: t("media.refused.unsupported", { name }) };

  const maxBytes = MAX_BYTES_BY_KIND[getMediaKind(mimeType)];
  if (sizeBytes > maxBytes) {
    const sizes = { size: formatFileSize(sizeBytes), limit: formatFileSize(maxBytes) };
    return { refusal: t("media.refused.tooLarge", { name, ...sizes }) };
  }

  try {
    const details = {
      fileName: fileName ? formatFileName(fileName, mimeType) : null,
      mimeType,
      sizeBytes,
    };
    return { file: await uploadQueue.importFile(uri, details) };
  } catch {
    return { refusal: t("media.refused.notStored", { name }) };
  }
}

/** Stores the acceptable files, and explains in one dialog why the others were left out. */
export async function importPickedFiles(
  workspace: Workspace,
  pickedFiles: readonly PickedFile[],
): Promise<LocalFile[]> {
  const results: ImportResult[] = [];
  for (const pickedFile of pickedFiles) results.push(await importPickedFile(workspace, pickedFile));

  const refusals = compact(results.map(({ refusal }) => refusal));
  if (refusals.length > 0)
    void showMessage(t("media.refused.title", { count: refusals.length }), refusals.join("\n\n"));
  return compact(results.map(({ file }) => file));
}
