import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { unreadableImage } from "@/device/resize-photo";

export async function fillTransparency(uri: string): Promise<string> {
  const { type } = await (await fetch(uri)).blob();
  if (type === "image/jpeg") return uri;

  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync().catch(unreadableImage);
  const onWhite = await context.extent({ width, height, backgroundColor: "white" }).renderAsync();
  return (await onWhite.saveAsync({ format: SaveFormat.PNG })).uri;
}
