import {
  BRASS,
  CHROME,
  type Drawing,
  INK,
  IRON,
  RUBBER,
  STEEL,
  WHITE,
  WOOD,
} from "@/dev/demo/pictures/paints";
import { sawBlade } from "@/dev/demo/pictures/parts";
import { around, box, disc, group, line, repeat, ring, shape } from "@/dev/demo/pictures/shapes";

function screw(placement: string, colour: string): string {
  return group(placement, [
    shape("M0-13L12-5H78L94 0L78 5H12L0 13Z", colour, 2),
    repeat(6, (step) => line(`M${30 + step * 9} -8l4 16`, colour, 3)),
  ]);
}

export const screws: Drawing = (paint) => [
  shape("M86 112L62 62H262L278 112Z", BRASS),
  repeat(6, (step) =>
    screw(`translate(${106 + step * 32} ${44 + (step % 3) * 14}) rotate(${70 + step * 8})`, IRON),
  ),
  shape("M268 116L316 98V272L268 297Z", paint.shade, 4),
  shape("M268 116L316 98L356 130L306 152Z", WOOD, 4),
  box(64, 112, 206, 188, 5, paint.body),
  box(64, 112, 206, 18, 4, paint.light),
  box(84, 152, 166, 104, 10, WHITE),
  screw("translate(101 192) scale(1.4)", RUBBER),
  line("M102 234h64m22 0h42", STEEL, 8),
  line("M88 278h80", paint.shade, 8),
  screw("translate(300 288) rotate(5) scale(0.85)", IRON),
];

export const blades: Drawing = (paint) => [
  sawBlade(276, 190, 110),
  ring(276, 190, 62, STEEL, 3),
  sawBlade(160, 164, 136, paint.body),
  around(160, 164, 4, line("M0-120v22q0 12 12 10", paint.shade, 4)),
  ring(160, 164, 66, WHITE, 5),
  line("M66 128A100 100 0 0 1 124 70", paint.light, 8),
  disc(160, 164, 30, CHROME),
  disc(160, 164, 13, INK),
];

export const caulk: Drawing = (paint) => [
  repeat(3, (step) =>
    group(`translate(${84 + step * 84} 0)`, [
      shape("M28 6L36 2L44 70H20Z", WHITE, 3),
      shape("M34 4L36 2L44 70H36Z", STEEL, 2),
      box(14, 66, 36, 14, 3, STEEL),
      box(0, 78, 64, 222, 7, paint.body),
      box(48, 82, 16, 214, 0, paint.shade),
      line("M11 98v28", paint.light, 6),
      box(0, 142, 64, 88, 0, WHITE),
      shape("M32 160Q52 190 44 202Q32 216 20 202Q12 190 32 160Z", paint.shade, 1),
      line("M12 250h30m-30 14h18", WHITE, 5),
      box(-1, 76, 66, 10, 4, IRON),
      box(-1, 290, 66, 10, 4, IRON),
    ]),
  ),
];
