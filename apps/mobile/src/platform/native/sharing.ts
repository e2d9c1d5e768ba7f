import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { DeviceFile, DownloadRequest } from "../PlatformServices";
import { downloadFile } from "./downloads";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Another app may read a shared file after the share sheet has closed, so it is not deleted then. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export async function shareDownload(request: DownloadRequest): Promise<void> {
  const file = prepareSharedFile(request.fileName);
  await downloadFile(request, file);
  await shareAsync(file.uri, { mimeType: request.mimeType });
}

/** The receiving app displays the file name, so uri is copied to a file named fileName. */
async function copyForSharing({ uri, fileName }: DeviceFile): Promise<File> {
  const copy = prepareSharedFile(fileName);
  await new File(uri).copy(copy, { overwrite: true });
  return copy;
}

/** expo-sharing accepts no text, and React Native's Share accepts a file on iOS only. */
export async function shareFile(file: DeviceFile, caption?: string): Promise<void> {
  const copy = await copyForSharing(file);
  if (caption && Platform.OS === "ios") await Share.share({ url: copy.uri, message: caption });
  else await shareAsync(copy.uri, { mimeType: file.mimeType });
}

/** Android's share sheet lists no viewers, so a VIEW intent is used instead. */
export async function openFile(file: DeviceFile): Promise<void> {
  if (Platform.OS !== "android") return shareFile(file);
  const copy = await copyForSharing(file);
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: copy.contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No activity handles a VIEW intent for mimeType.
    await shareAsync(copy.uri, { mimeType: file.mimeType });
  }
}

export async function eraseSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
