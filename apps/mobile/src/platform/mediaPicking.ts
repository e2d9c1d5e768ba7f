import type { MediaKind } from "@faunaday/shared/types/api";

export type MediaSource = "camera" | "videoCamera" | "library" | "files";

export interface MediaPickRequest {
  source: MediaSource;
  isSinglePhoto?: boolean;
}

export interface PickedFile {
  /** Temporary: import the file before relying on it. */
  uri: string;
  /** null for a file that comes from the camera. */
  fileName: string | null;
  sizeBytes: number;
  /** The first HEADER_BYTES bytes. */
  header: Uint8Array;
}

export class PermissionDeniedError extends Error {}

const KINDS_BY_SOURCE: Record<MediaSource, readonly MediaKind[]> = {
  camera: ["photo"],
  videoCamera: ["video"],
  library: ["photo", "video"],
  files: ["photo", "video", "document"],
};

export function listPickableKinds({
  source,
  isSinglePhoto,
}: MediaPickRequest): readonly MediaKind[] {
  return isSinglePhoto ? ["photo"] : KINDS_BY_SOURCE[source];
}

export function isCameraSource(source: MediaSource): boolean {
  return source === "camera" || source === "videoCamera";
}
