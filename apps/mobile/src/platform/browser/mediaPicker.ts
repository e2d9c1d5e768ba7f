import { HEADER_BYTES, listMimeTypes } from "@faunaday/shared/offline/uploads/mediaLimits";

import {
  isCameraSource,
  listPickableKinds,
  type MediaPickRequest,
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

export async function pickMedia(request: MediaPickRequest): Promise<PickedFile[]> {
  const files = await openFileDialog(request);
  return Promise.all(
    files.map(async (file) => ({
      uri: URL.createObjectURL(file),
      fileName: isCameraSource(request.source) ? null : file.name,
      sizeBytes: file.size,
      header: new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer()),
    })),
  );
}
