import {
  AMBER,
  CHROME,
  type Drawing,
  INK,
  IRON,
  RED,
  RUBBER,
  STEEL,
  WHITE,
} from "@/dev/demo/pictures/paints";
import { box, disc, group, line, oval, repeat } from "@/dev/demo/pictures/shapes";

export const rotaryLaser: Drawing = (paint) => [
  line("M180 168L118 294M220 168L282 294M200 168V296", STEEL, 9),
  line("M180 168L142 246M220 168L258 246M200 168V250", AMBER, 17),
  line("M144 242l-4 8M256 242l4 8M200 246v8", INK, 19),
  box(160, 152, 80, 18, 6, INK),
  line("M10 30H390", `${RED}33`, 12),
  line("M10 30H390", RED, 3.5),
  box(170, 10, 60, 48, 8, RUBBER),
  box(163, 2, 74, 13, 6, INK),
  disc(200, 31, 12, RED),
  disc(200, 31, 5, WHITE),
  line("M146 72H120V132H146M254 72H280V132H254", INK, 12),
  box(138, 50, 124, 104, 20, paint.shade),
  box(138, 50, 124, 90, 20, paint.body),
  line("M158 61h84", paint.light, 5),
  box(158, 76, 84, 52, 8, INK),
  box(168, 84, 64, 18, 3, "#BFE8C8"),
  repeat(3, (step) => disc(178 + step * 22, 115, 6, step === 0 ? RED : CHROME)),
];

function vial(x: number, y: number, angle: number): string {
  return group(`translate(${x} ${y}) rotate(${angle})`, [
    box(-21, -9, 42, 18, 8, "#B6F03C"),
    oval(0, -2, 7, 4.5, WHITE),
    line("M-10-8v16M10-8v16", INK, 2),
  ]);
}

export const level: Drawing = (paint) => [
  box(250, 196, 124, 104, 5, STEEL),
  box(266, 214, 38, 68, 7, IRON),
  box(320, 214, 38, 68, 7, IRON),
  group("rotate(-25 30 298)", [
    box(30, 228, 396, 70, 6, paint.body),
    box(30, 228, 396, 9, 3, paint.light),
    box(30, 287, 396, 11, 3, paint.shade),
    box(24, 225, 24, 75, 8, INK),
    box(408, 225, 24, 75, 8, INK),
    box(194, 228, 68, 38, 8, INK),
    vial(228, 247, 0),
    disc(88, 262, 26, INK),
    vial(88, 262, 90),
    disc(368, 262, 26, INK),
    vial(368, 262, 45),
    line("M138 264h34M284 264h34", RUBBER, 20),
  ]),
];
