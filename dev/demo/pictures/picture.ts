import { type Backdrop, BACKDROPS } from "./backdrops";
import * as drawings from "./drawings";
import { type Brand, BRAND_PAINTS } from "./paints";
import { group, oval, repeat } from "./shapes";

export type Subject = keyof typeof drawings;

/** How the camera was held, about the middle of the picture. */
const FRAMINGS = {
  straight: "scale(1)",
  leaning: "rotate(-3) translate(-10 2)",
  reverse: "rotate(2) scale(-1 1)",
  distant: "rotate(2.5) translate(14 4) scale(0.9)",
};

export type Framing = keyof typeof FRAMINGS;

export interface Picture {
  subject: Subject;
  brand: Brand;
  backdrop: Backdrop;
  framing: Framing;
}

/** The subject stays in the centre square and below the top quarter, where a tile has its status. */
export function drawPicture({ subject, brand, backdrop, framing }: Picture): string {
  const shadow = repeat(4, (step) => oval(200, 300, 190 - step * 18, 20 - step * 3, "#1F232A0D"));
  const scene = group(`translate(320 240) ${FRAMINGS[framing]} translate(-320 -240)`, [
    ...BACKDROPS[backdrop],
    group("translate(110 122) scale(1.05)", [shadow, ...drawings[subject](BRAND_PAINTS[brand])]),
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 480">${scene}</svg>`;
}
