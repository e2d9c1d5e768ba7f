import type { DeviceFile } from "../PlatformServices";
import { saveBlob } from "./downloads";

/** Falls back to a download if navigator.share is unsupported or rejects. */
export async function shareFile(
  { uri, fileName, mimeType }: DeviceFile,
  caption?: string,
): Promise<void> {
  const file = new File([await (await fetch(uri)).blob()], fileName, { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) return saveBlob(file, fileName);
  try {
    await navigator.share({ files: [file], text: caption });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) saveBlob(file, fileName);
  }
}

export async function openFile(file: DeviceFile): Promise<void> {
  const tab = window.open(file.uri, "_blank");
  if (!tab) await shareFile(file);
}
