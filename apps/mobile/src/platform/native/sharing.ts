import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DeviceFile, DownloadRequest } from "../PlatformServices";
import { downloadFile } from "./downloads";

/** Another app may read a shared file after the share sheet has closed, so the file stays here. */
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

/** Shares a copy, because the recipient sees the file's name. */
export async function shareFile({ uri, fileName, mimeType }: DeviceFile): Promise<void> {
  const file = prepareSharedFile(fileName);
  await new File(uri).copy(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
}

export async function eraseSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
