import type { MediaKind } from "@faunaday/shared/types/api";

export type MediaSource = "camera" | "videoCamera" | "library" | "files";

export interface MediaPickRequest {
  source: MediaSource;
  isSinglePhoto?: boolean;
}

export interface PickedFile {
  /** A temporary URI, which must be imported into a FileStore. */
  uri: string;
  /** null for a file that comes from the camera. */
  fileName: string | null;
  sizeBytes: number;
  /** The first HEADER_BYTES bytes. */
  header: Uint8Array;
}

export interface ImageSize {
  width: number;
  height: number;
}

export class PermissionDeniedError extends Error {}

export const JPEG_QUALITY = 0.85;
/** 2560 x 1920 pixels fill an A4 page at 220 dpi. */
const MAX_PHOTO_SIDE_LENGTH = 2560;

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

/** Preserves the aspect ratio. Undefined if the image is within maxSideLength. */
export function calculateReducedSize(
  { width, height }: ImageSize,
  maxSideLength = MAX_PHOTO_SIDE_LENGTH,
): ImageSize | undefined {
  const scale = maxSideLength / Math.max(width, height);
  if (scale >= 1) return undefined;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
