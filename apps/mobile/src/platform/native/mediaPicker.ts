import { HEADER_BYTES, listMimeTypes } from "@faunaday/shared/offline/uploads/mediaLimits";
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
  listPickableKinds,
  PermissionDeniedError,
  type MediaPickRequest,
  type PickedFile,
} from "../mediaPicking";

// The server cannot decode HEIC. iOS converts it for the compatible representation, and Android
// re-encodes any photo when quality is below 1.
const CONVERSION_OPTIONS: ImagePickerOptions = {
  quality: 0.85,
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

function buildPickerOptions(request: MediaPickRequest): ImagePickerOptions {
  return {
    ...CONVERSION_OPTIONS,
    mediaTypes: listPickableKinds(request).map((kind) => (kind === "video" ? "videos" : "images")),
  };
}

async function pickFromCamera(request: MediaPickRequest): Promise<PickedFile[]> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError(`The camera permission has status=${status}`);
  const { assets } = await launchCameraAsync(buildPickerOptions(request));
  return (assets ?? []).map(({ uri }) => inspectFile(uri, null));
}

/** The system's picker runs outside the app, so it needs no access to the whole library. */
async function pickFromLibrary(request: MediaPickRequest): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    ...buildPickerOptions(request),
    allowsMultipleSelection: !request.isSinglePhoto,
  });
  return (assets ?? []).map(({ uri, fileName }) => inspectFile(uri, fileName ?? null));
}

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
  const assets = result && "assets" in result ? result.assets : null;
  return (assets ?? []).map(({ uri }) => inspectFile(uri, null));
}
