import { formatFileName, formatFileSize } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import {
  detectMimeType,
  getMediaKind,
  MAX_BYTES_BY_KIND,
} from "@faunaday/shared/offline/uploads/mediaLimits";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import { compact } from "es-toolkit";

import type { PickedFile } from "@/platform/mediaPicking";
import { showMessage } from "@/stores/feedback";

type ImportResult = { file: LocalFile; rejection?: never } | { file?: never; rejection: string };

async function importPickedFile(
  { uploadQueue }: Workspace,
  { uri, fileName, sizeBytes, header }: PickedFile,
): Promise<ImportResult> {
  const name = fileName ?? t("media.rejected.unnamedFile");
  const mimeType = detectMimeType(header);
  if (!mimeType) return { rejection: t("media.rejected.unsupported", { name }) };

  const maxBytes = MAX_BYTES_BY_KIND[getMediaKind(mimeType)];
  if (sizeBytes > maxBytes) {
    const sizes = { size: formatFileSize(sizeBytes), limit: formatFileSize(maxBytes) };
    return { rejection: t("media.rejected.tooLarge", { name, ...sizes }) };
  }

  try {
    const details = {
      fileName: fileName ? formatFileName(fileName, mimeType) : null,
      mimeType,
      sizeBytes,
    };
    return { file: await uploadQueue.importFile(uri, details) };
  } catch {
    return { rejection: t("media.rejected.notStored", { name }) };
  }
}

/** Stores the valid files, and reports the rejected ones in one dialog. */
export async function importPickedFiles(
  workspace: Workspace,
  pickedFiles: readonly PickedFile[],
): Promise<LocalFile[]> {
  const results: ImportResult[] = [];
  for (const pickedFile of pickedFiles) results.push(await importPickedFile(workspace, pickedFile));

  const rejections = compact(results.map(({ rejection }) => rejection));
  if (rejections.length > 0)
    void showMessage(
      t("media.rejected.title", { count: rejections.length }),
      rejections.join("\n\n"),
    );
  return compact(results.map(({ file }) => file));
}
