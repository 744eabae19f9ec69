import { coverKeyOf, type Tool } from "./tool";

function modelKeyOf({ brand, model }: Tool): string | null {
  return brand && model ? `${brand}\n${model}`.toLowerCase() : null;
}

/** Only a tool's own photo is lent. A condition photo may show damage, or someone's site. */
function indexByModel(tools: readonly Tool[]): Map<string, string> {
  const photos = new Map<string, string>();
  for (const tool of tools) {
    const photoKey = tool.photoKeys[0];
    const modelKey = photoKey && modelKeyOf(tool);
    if (photoKey && modelKey && !photos.has(modelKey)) photos.set(modelKey, photoKey);
  }
  return photos;
}

/** Each list of tools is indexed once, however many tiles ask. */
const indexes = new WeakMap<readonly Tool[], Map<string, string>>();

/**
 * For a tool with no photo, that of another of its brand and model. It helps to find the tool and
 * says nothing of its condition, so it is never stored, and is always marked where it is shown.
 */
export function borrowedPhotoOf(tool: Tool, tools: readonly Tool[]): string | null {
  const modelKey = coverKeyOf(tool) === null ? modelKeyOf(tool) : null;
  if (modelKey === null) return null;

  const index = indexes.get(tools) ?? indexByModel(tools);
  indexes.set(tools, index);
  return index.get(modelKey) ?? null;
}
