import type { HttpClient } from "../http/httpClient";
import { createStallTimeout } from "../http/stallTimeout";
import type {
  ImportOptions,
  ImportPreview,
  ImportResult,
  ImportUndoResult,
  RecentImport,
  RecentImports,
} from "../types/api";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
const UNDO_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  file: { appendTo(formData: FormData, fieldName: string): void };
  options: ImportOptions;
}

async function postImportForm<Result>(
  http: HttpClient,
  path: string,
  { file, options }: ImportRequest,
): Promise<Result> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value) formData.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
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

export function createImport(http: HttpClient, request: ImportRequest): Promise<ImportResult> {
  return postImportForm(http, "/imports", request);
}

export async function fetchRecentImports(http: HttpClient): Promise<RecentImport[]> {
  return (await http.get<RecentImports>("/imports")).data.items;
}

export async function undoImport(http: HttpClient, importId: string): Promise<ImportUndoResult> {
  const path = `/imports/${importId}/undo`;
  return (await http.post<ImportUndoResult>(path, undefined, { timeout: UNDO_TIMEOUT_MS })).data;
}
