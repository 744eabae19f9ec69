// These run on the UI thread during a gesture, so each is a worklet.

/** In frames: 0.5 is half the frame's width or height. Points are measured from its centre. */
export interface Point {
  x: number;
  y: number;
}

/** How far a photo is enlarged, and where its centre lies. */
export interface Lens extends Point {
  scale: number;
}

export const WHOLE_PHOTO: Lens = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

/** How much of its frame a whole photo covers. A shape is width over height. */
export function coverageOf(photoShape: number, frameShape: number): Point {
  "worklet";
  return { x: Math.min(1, photoShape / frameShape), y: Math.min(1, frameShape / photoShape) };
}

/** What is under the fingers stays under them. */
export function zoomedBy(lens: Lens, factor: number, focus: Point): Lens {
  "worklet";
  const scale = Math.min(Math.max(lens.scale * factor, 1), MAX_SCALE);
  if (scale === 1) return WHOLE_PHOTO;
  const growth = scale / lens.scale;
  return {
    scale,
    x: focus.x + (lens.x - focus.x) * growth,
    y: focus.y + (lens.y - focus.y) * growth,
  };
}

/** Stops a photo's edge at the frame's edge. */
export function keptInFrame({ scale, x, y }: Lens, coverage: Point): Lens {
  "worklet";
  const slackX = Math.max(0, (coverage.x * scale - 1) / 2);
  const slackY = Math.max(0, (coverage.y * scale - 1) / 2);
  return {
    scale,
    x: Math.min(Math.max(x, -slackX), slackX),
    y: Math.min(Math.max(y, -slackY), slackY),
  };
}
