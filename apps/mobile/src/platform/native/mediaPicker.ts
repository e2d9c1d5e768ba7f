import {
  detectMimeType,
  HEADER_BYTES,
  listMimeTypes,
} from "@faunaday/shared/offline/uploads/mediaLimits";
import { compact } from "es-toolkit";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from "expo-image-picker";

import {
  isCameraSource,
  JPEG_QUALITY,
  listPickableKinds,
  PermissionDeniedError,
  type MediaPickRequest,
  type PickedFile,
} from "../mediaPicking";
import { clearCameraLaunch, findInterruptedCameraOutput, markCameraLaunch } from "./cameraOutput";
import { scaleDownPhoto } from "./photoScaling";

/** A camera records 1080p at up to 20 Mbit/s: 150 MB a minute, against a limit of 200 MB. */
const MAX_VIDEO_DURATION_SECONDS = 60;

// The server cannot decode HEIC. iOS converts it for the compatible representation, and Android
// re-encodes any photo when quality is below 1.
const CONVERSION_OPTIONS: ImagePickerOptions = {
  quality: JPEG_QUALITY,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The picker reports the size and type from before its conversion, so the file itself is read. */
function inspectFile(uri: string, fileName: string | null): PickedFile {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return {
      uri,
      fileName,
      sizeBytes: file.size,
      header: handle.readBytes(Math.min(HEADER_BYTES, file.size)),
    };
  } finally {
    handle.close();
  }
}

/** Processes one asset at a time, because a decoded photo can occupy 200 MB. */
async function prepareAssets(
  assets: readonly { uri: string; fileName?: string | null }[],
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const { uri, fileName = null } of assets) {
    const file = inspectFile(uri, fileName);
    const isJpeg = detectMimeType(file.header) === "image/jpeg";
    files.push(isJpeg ? inspectFile(await scaleDownPhoto(uri), fileName) : file);
  }
  return files;
}

function buildPickerOptions(request: MediaPickRequest): ImagePickerOptions {
  return {
    ...CONVERSION_OPTIONS,
    mediaTypes: listPickableKinds(request).map((kind) => (kind === "video" ? "videos" : "images")),
  };
}

async function pickFromCamera(request: MediaPickRequest): Promise<PickedFile[]> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError(`The camera permission has status=${status}`);
  markCameraLaunch();
  try {
    const { assets } = await launchCameraAsync({
      ...buildPickerOptions(request),
      videoMaxDuration: MAX_VIDEO_DURATION_SECONDS,
    });
    return await prepareAssets((assets ?? []).map(({ uri }) => ({ uri })));
  } finally {
    clearCameraLaunch();
  }
}

/** The system's picker runs outside the app, so it needs no access to the whole library. */
async function pickFromLibrary(request: MediaPickRequest): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    ...buildPickerOptions(request),
    allowsMultipleSelection: !request.isSinglePhoto,
  });
  return prepareAssets(assets ?? []);
}

/** Files are not scaled, so that an X-ray or a scan can keep its resolution. */
async function pickFromFiles(request: MediaPickRequest): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: listMimeTypes(listPickableKinds(request)),
    multiple: !request.isSinglePhoto,
  });
  return (assets ?? []).map(({ uri, name }) => inspectFile(uri, name));
}

export async function pickMedia(request: MediaPickRequest): Promise<PickedFile[]> {
  if (request.source === "files") return pickFromFiles(request);
  try {
    return await (isCameraSource(request.source)
      ? pickFromCamera(request)
      : pickFromLibrary(request));
  } catch (error) {
    // Before Android 10, the picker asks for storage access by itself.
    if (error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS")
      throw new PermissionDeniedError(error.message);
    throw error;
  }
}

export async function recoverPickedMedia(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  const pendingAssets = result && "assets" in result ? result.assets : null;
  const assets = pendingAssets ?? compact([findInterruptedCameraOutput()]);
  clearCameraLaunch();
  return prepareAssets(assets.map(({ uri }) => ({ uri })));
}
