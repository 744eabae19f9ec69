import { box, disc, line, repeat } from "./shapes";

const FLOOR_Y = 366;

/* Walls and floors run past the picture's edges, so that a tilted view has no bare corners. */

function wall(colour: string): string {
  return box(-80, -80, 800, 640, 0, colour);
}

function floor(colour: string, skirting: string): string {
  return box(-80, FLOOR_Y, 800, 200, 0, colour) + box(-80, FLOOR_Y - 12, 800, 14, 0, skirting);
}

function masonry(width: number, height: number, mortar: string): string {
  return repeat(Math.ceil(440 / height), (row) => {
    const y = FLOOR_Y - 12 - row * height;
    const start = -80 + ((row % 2) * width) / 2;
    const joints = repeat(
      Math.ceil(800 / width),
      (step) => `M${start + step * width} ${y}v${-height}`,
    );
    return line(`M-80 ${y}h800${joints}`, mortar, 3);
  });
}

export const BACKDROPS = {
  drywall: [
    wall("#E8E2D6"),
    repeat(3, (step) => box(48 + step * 260, -80, 26, 460, 0, "#F0EBE1")),
    floor("#CBC1AF", "#DAD2C2"),
  ],
  blockwork: [wall("#DCE1E8"), masonry(150, 72, "#D0D6DF"), floor("#B7C0CC", "#C6CDD7")],
  studs: [
    wall("#F0E5CD"),
    repeat(6, (step) => box(-22 + step * 132, -80, 26, 460, 0, "#E6D5B2")),
    floor("#D2B98E", "#DFCAA1"),
    line("M-80 404h800M-80 456h800", "#C8AD80", 2),
  ],
  pegboard: [
    wall("#DDE0D7"),
    repeat(220, (step) =>
      disc(-22 + (step % 20) * 36, -26 + Math.floor(step / 20) * 36, 3.5, "#C9CEC1"),
    ),
    floor("#B6BBAD", "#C6CBBD"),
  ],
  brick: [wall("#EDDCD0"), masonry(96, 40, "#F4E9E0"), floor("#C9BDB3", "#D9CBC0")],
  container: [
    wall("#D8E6EC"),
    repeat(12, (step) => box(-50 + step * 64, -80, 26, 460, 0, "#CDDDE5")),
    floor("#B2BFC4", "#BFCFD7"),
  ],
};

export type Backdrop = keyof typeof BACKDROPS;
