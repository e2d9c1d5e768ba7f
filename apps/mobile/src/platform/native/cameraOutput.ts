/**
 * expo-image-picker persists its pending request in onDestroy, which a low-memory kill skips. The
 * camera app still writes its output to the picker's cache directory, where this module finds it.
 */
import { minBy } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";

/** Exists while the camera is open. Its modification time is the time of the launch. */
function getLaunchMarker(): File {
  return new File(Paths.document, "camera-launch");
}

export function markCameraLaunch(): void {
  getLaunchMarker().create({ overwrite: true });
}

export function clearCameraLaunch(): void {
  const marker = getLaunchMarker();
  if (marker.exists) marker.delete();
}

/** Undefined if no launch was interrupted, or if the user cancelled, which leaves an empty file. */
export function findInterruptedCameraOutput(): File | undefined {
  const marker = getLaunchMarker();
  const outputDirectory = new Directory(Paths.cache, "ImagePicker");
  if (!marker.exists || !outputDirectory.exists) return undefined;

  const getModifiedAtMs = (file: File): number => file.lastModified ?? 0;
  const newFiles = outputDirectory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && getModifiedAtMs(file) >= getModifiedAtMs(marker));
  // A later file is the picker's compressed copy, which may be truncated.
  return minBy(newFiles, getModifiedAtMs);
}
