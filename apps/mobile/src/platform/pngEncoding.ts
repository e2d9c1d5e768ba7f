import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { calculateReducedSize } from "./mediaPicking";

export async function encodePng(uri: string, maxSideLength: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const reducedSize = calculateReducedSize(original, maxSideLength);
  const image = reducedSize ? await context.resize(reducedSize).renderAsync() : original;
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new Error("saveAsync returned no base64 content");
  return base64;
}
