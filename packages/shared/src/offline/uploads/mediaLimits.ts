/** Which files are accepted. The server applies the same rules when a file arrives. */
import type { MediaKind } from "../../types/api";

export const MEGABYTE = 1024 * 1024;
/** The number of leading bytes that detectMimeType reads. */
export const HEADER_BYTES = 256;

export const MAX_BYTES_BY_KIND: Record<MediaKind, number> = {
  photo: 25 * MEGABYTE,
  video: 200 * MEGABYTE,
  document: 25 * MEGABYTE,
};

const EXTENSIONS: Record<string, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/apng": "png",
  "image/gif": "gif",
  "image/webp": "webp",
  "image/avif": "avif",
  "image/bmp": "bmp",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "application/pdf": "pdf",
};

/** Each pattern is matched against the header's bytes, read as Latin-1. */
const SIGNATURES: readonly [mimeType: string, pattern: RegExp][] = [
  ["image/jpeg", /^\xff\xd8\xff/],
  ["image/png", /^\x89PNG/],
  ["image/gif", /^GIF8/],
  ["image/webp", /^RIFF[^]{4}WEBPVP/],
  ["image/bmp", /^BM/],
  ["application/pdf", /^%PDF/],
];

export function getMediaKind(mimeType: string): MediaKind {
  if (mimeType.startsWith("image/")) return "photo";
  return mimeType.startsWith("video/") ? "video" : "document";
}

export function listMimeTypes(kinds: readonly MediaKind[]): string[] {
  return Object.keys(EXTENSIONS).filter((mimeType) => kinds.includes(getMediaKind(mimeType)));
}

export function getFileExtension(mimeType: string): string {
  return EXTENSIONS[mimeType] ?? "bin";
}

export function getMimeType(fileName: string): string {
  const entry = Object.entries(EXTENSIONS).find(([, extension]) =>
    fileName.endsWith(`.${extension}`),
  );
  return entry?.[0] ?? "application/octet-stream";
}

/** Returns undefined for a type that is not accepted. A picker's MIME type is unreliable. */
export function detectMimeType(header: Uint8Array): string | undefined {
  const text = String.fromCharCode(...header.subarray(0, HEADER_BYTES));
  if (text.slice(4, 8) === "ftyp") return detectContainerType(text);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0];
}

/** MP4, MOV, AVIF and HEIC share a container. The brands in its first box distinguish them. */
function detectContainerType(header: string): string | undefined {
  const boxLength = header.charCodeAt(3);
  const brands: string[] = header.slice(8, boxLength).match(/[^]{4}/g) ?? [];
  if (brands[0] === "avif") return "image/avif";
  if (brands.some((brand) => ["mp41", "mp42", "isom"].includes(brand))) return "video/mp4";
  return brands[0] === "qt  " ? "video/quicktime" : undefined;
}
