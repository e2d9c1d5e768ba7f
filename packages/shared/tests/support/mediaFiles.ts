import { buildRecord } from "./records";

const encodeLatin1 = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

export const JPEG_BYTES = encodeLatin1("\xff\xd8\xff\xe0\x00\x10JFIF\x00");
export const PDF_BYTES = encodeLatin1("%PDF-1.4\n%%EOF\n");
export const MP4_BYTES = encodeLatin1("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom");
export const HEIC_BYTES = encodeLatin1("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic");

export const buildMedia = (fields = {}) =>
  buildRecord({
    id: "media-1",
    animalId: "animal-1",
    kind: "photo",
    path: "org-1/media-1.jpg",
    fileName: "walk.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 1000,
    tag: "none",
    pairId: null,
    uploadState: "uploaded",
    appointmentId: null,
    visitReportId: null,
    planId: null,
    sessionId: null,
    stayId: null,
    ...fields,
  });
