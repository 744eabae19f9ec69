export interface Size {
  width: number;
  height: number;
}

/** The same shape with its longest side at most `limit`. A smaller picture is never enlarged. */
export function fitWithin({ width, height }: Size, limit: number): Size {
  const scale = Math.min(1, limit / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
