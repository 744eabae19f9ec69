import { CHROME, GREEN, INK, IRON, type Paint, RED, RUBBER, STEEL, WHITE } from "./paints";
import { around, box, disc, group, line, repeat, ring, shape } from "./shapes";

/** A pack 140 wide and 54 high. */
export function battery(x: number, y: number, paint: Paint): string {
  return group(`translate(${x} ${y})`, [
    box(0, 0, 140, 54, 10, INK),
    box(0, 0, 140, 18, 8, RUBBER),
    box(16, 27, 62, 15, 4, paint.body),
    box(116, 5, 24, 9, 3, paint.shade),
    repeat(3, (step) => box(94 + step * 11, 31, 7, 7, 2, GREEN)),
  ]);
}

export function vents(x: number, y: number, count: number, height: number, colour = INK): string {
  return repeat(count, (step) => line(`M${x + step * 11} ${y}v${height}`, colour, 5));
}

export function wheel(x: number, y: number, radius: number): string {
  return [
    disc(x, y, radius, INK),
    disc(x, y, radius * 0.58, CHROME),
    around(x, y, 5, disc(0, radius * 0.37, radius * 0.09, IRON)),
    disc(x, y, radius * 0.16, IRON),
  ].join("");
}

export function sawBlade(x: number, y: number, radius: number, face = CHROME): string {
  return [
    around(x, y, 26, shape(`M-9 ${12 - radius}L7 ${-radius}V${12 - radius}Z`, IRON, 1)),
    disc(x, y, radius - 8, STEEL),
    disc(x, y, radius - 13, face),
  ].join("");
}

export function gauge(x: number, y: number, radius: number): string {
  return [
    disc(x, y, radius, WHITE),
    ring(x, y, radius, STEEL, 4),
    line(`M${x} ${y}l${radius * 0.4} ${radius * -0.45}`, RED, 3),
    disc(x, y, 3, INK),
  ].join("");
}

/** The round, slotted cover of a petrol engine's pull start. */
export function pullStart(x: number, y: number, radius: number, colour: string): string {
  return [
    disc(x, y, radius + 5, INK),
    disc(x, y, radius, colour),
    around(x, y, 12, line(`M0 ${radius * 0.55}V${radius * 0.8}`, INK, 4)),
    disc(x, y, radius * 0.32, CHROME),
  ].join("");
}
