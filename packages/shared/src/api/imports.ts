import type { HttpClient } from "../http/httpClient";
import { createStallTimeout } from "../http/stallTimeout";
import type { ImportOptions, ImportPreview, ImportSummary } from "../types/api";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export interface ImportRequest {
  file: { appendTo(formData: FormData, fieldName: string): void };
  options: ImportOptions;
}

async function postImportForm<Result>(
  http: HttpClient,
  path: string,
  { file, options: { columnMapping, ...answers } }: ImportRequest,
): Promise<Result> {
  const formData = new FormData();
  for (const [name, answer] of Object.entries(answers)) {
    if (answer) formData.append(name, answer);
  }
  if (columnMapping) formData.append("columnMapping", JSON.stringify(columnMapping));
  file.appendTo(formData, "file");

  const timeout = createStallTimeout();
  try {
    const response = await http.post<Result>(path, formData, {
      // On a phone, axios would otherwise label the body as URL-encoded.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: timeout.signal,
      onUploadProgress: ({ loaded, total }) =>
        loaded === total ? timeout.waitForResponse() : timeout.reportProgress(),
    });
    return response.data;
  } finally {
    timeout.clearTimer();
  }
}

export function previewImport(http: HttpClient, request: ImportRequest): Promise<ImportPreview> {
  return postImportForm(http, "/imports/preview", request);
}

export function createImport(http: HttpClient, request: ImportRequest): Promise<ImportSummary> {
  return postImportForm(http, "/imports", request);
}
