import { logError } from "@faunaday/shared/logging/logger";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { calculateReducedSize, JPEG_QUALITY } from "../mediaPicking";

/** Replaces a large JPEG with a smaller one, and returns its URI. On failure it returns uri. */
export async function scaleDownPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const reducedSize = calculateReducedSize(image);
    // Without release(), each bitmap stays in native memory until the next garbage collection.
    image.release();
    if (!reducedSize) return uri;

    const reducedImage = await context.resize(reducedSize).renderAsync();
    const result = await reducedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    reducedImage.release();
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    return result.uri;
  } catch (error) {
    logError("Scaling a photo failed, so it keeps its original size", error);
    return uri;
  } finally {
    context.release();
  }
}
