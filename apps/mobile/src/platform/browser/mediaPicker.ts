import {
  detectMimeType,
  HEADER_BYTES,
  listMimeTypes,
} from "@faunaday/shared/offline/uploads/mediaLimits";

import {
  calculateReducedSize,
  isCameraSource,
  JPEG_QUALITY,
  listPickableKinds,
  type MediaPickRequest,
  type MediaSource,
  type PickedFile,
} from "../mediaPicking";

function openFileDialog(request: MediaPickRequest): Promise<File[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.hidden = true;
  if (isCameraSource(request.source)) {
    input.accept = request.source === "camera" ? "image/*" : "video/*";
    input.setAttribute("capture", "environment");
  } else {
    // Safari converts HEIC to JPEG if accept excludes image/heic.
    input.accept = listMimeTypes(listPickableKinds(request)).join(",");
    input.multiple = !request.isSinglePhoto;
  }
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}

async function scaleDownPhoto(photo: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const reducedSize = calculateReducedSize(bitmap);
  if (!reducedSize) return photo;
  const canvas = new OffscreenCanvas(reducedSize.width, reducedSize.height);
  const context = canvas.getContext("2d");
  if (!context) return photo;
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

async function readHeader(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(0, HEADER_BYTES).arrayBuffer());
}

async function prepareFile(file: File, source: MediaSource): Promise<PickedFile> {
  const isScalable = source !== "files" && detectMimeType(await readHeader(file)) === "image/jpeg";
  const blob = isScalable ? await scaleDownPhoto(file).catch(() => file) : file;
  return {
    uri: URL.createObjectURL(blob),
    fileName: isCameraSource(source) ? null : file.name,
    sizeBytes: blob.size,
    header: await readHeader(blob),
  };
}

export async function pickMedia(request: MediaPickRequest): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of await openFileDialog(request))
    pickedFiles.push(await prepareFile(file, request.source));
  return pickedFiles;
}
