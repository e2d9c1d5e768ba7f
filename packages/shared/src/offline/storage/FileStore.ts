/** progress runs from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** The system may empty a "purgeable" store when the device runs out of space. */
export type FileRetention = "durable" | "purgeable";

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface AuthorisedRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends AuthorisedRequest {
  /** Sent as multipart text fields, beside the part named "file". */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** A directory of files. Store their names, never their URIs: iOS moves the directory on update. */
export interface FileStore {
  /** Returns a URI that can be shown or shared, or undefined if there is no such file. */
  findUri(name: string): Promise<string | undefined>;
  importFile(name: string, source: { uri: string; mimeType: string }): Promise<void>;
  /** The file exists only once it is complete. */
  downloadFile(
    name: string,
    request: AuthorisedRequest,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Resolves for every HTTP status, and rejects when there is no response. */
  uploadFile(name: string, request: UploadRequest): Promise<UploadResponse>;
  listFiles(): Promise<StoredFile[]>;
  removeFile(name: string): Promise<void>;
  clearFiles(): Promise<void>;
}
