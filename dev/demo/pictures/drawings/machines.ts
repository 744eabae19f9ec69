import {
  AMBER,
  BRASS,
  type Drawing,
  GREEN,
  INK,
  IRON,
  RED,
  RUBBER,
  STEEL,
  WHITE,
} from "@/dev/demo/pictures/paints";
import { gauge, pullStart, vents, wheel } from "@/dev/demo/pictures/parts";
import {
  around,
  box,
  disc,
  group,
  line,
  oval,
  repeat,
  ring,
  shape,
} from "@/dev/demo/pictures/shapes";

export const generator: Drawing = (paint) => [
  box(180, 34, 42, 20, 6, INK),
  box(66, 110, 268, 140, 10, INK),
  box(62, 48, 276, 70, 22, paint.shade),
  box(62, 48, 276, 56, 22, paint.body),
  line("M90 61H310", paint.light, 6),
  box(78, 128, 124, 100, 9, IRON),
  gauge(108, 156, 15),
  box(140, 144, 22, 24, 4, RED),
  disc(182, 156, 6, GREEN),
  repeat(
    3,
    (step) =>
      disc(104 + step * 36, 202, 14, WHITE) + line(`M${99 + step * 36} 197v8m10-8v8`, INK, 3),
  ),
  pullStart(268, 182, 48, paint.body),
  line(
    "M78 82H322Q352 82 352 112V232Q352 260 322 260H78Q48 260 48 232V112Q48 82 78 82",
    RUBBER,
    14,
  ),
  line("M352 122h36", INK, 16),
  line("M312 264v30m-12 0h26", INK, 12),
  wheel(92, 264, 36),
];

export const compressor: Drawing = (paint) => [
  line("M262 122Q352 96 356 196", AMBER, 8),
  repeat(3, (step) => ring(336 + step * 9, 248, 46, step === 1 ? BRASS : AMBER, 7)),
  line("M104 262l-12 30M256 262l12 30", INK, 17),
  box(52, 164, 256, 112, 56, paint.shade),
  box(52, 164, 256, 84, 44, paint.body),
  line("M54 222H306", paint.shade, 6),
  line("M82 196q12-16 40-17", paint.light, 8),
  line("M132 76V46Q132 26 154 26H206Q228 26 228 46V76", INK, 15),
  shape("M118 70H242L266 168H94Z", RUBBER, 16),
  box(116, 84, 128, 72, 12, INK),
  gauge(148, 112, 19),
  gauge(212, 112, 19),
  disc(180, 140, 12, paint.body),
  box(250, 114, 26, 16, 4, BRASS),
];

export const plateCompactor: Drawing = (paint) => [
  line("M158 236L54 28H22", IRON, 12),
  line("M56 28H18", INK, 18),
  shape("M98 268H352L380 250Q374 297 336 297H122Q102 294 98 268Z", RUBBER),
  shape("M134 232H322L342 268H120Z", paint.shade),
  box(160, 134, 132, 100, 12, IRON),
  box(156, 100, 92, 46, 14, WHITE),
  box(186, 88, 28, 14, 4, INK),
  box(252, 106, 46, 44, 8, INK),
  vents(264, 118, 3, 20, IRON),
  shape("M302 152H330L350 226H302Z", paint.body, 14),
  box(304, 134, 22, 13, 4, INK),
  pullStart(204, 190, 34, paint.body),
  line("M258 204L304 248", paint.body, 40),
  line("M256 194l20 18", paint.light, 6),
  line("M140 240V100Q140 70 170 70H270Q296 70 300 110", INK, 10),
  disc(152, 254, 9, INK),
  disc(304, 248, 8, INK),
];

export const concreteMixer: Drawing = (paint) => [
  line("M196 190L126 268M196 190L292 294M150 246H246M276 294h34", RUBBER, 13),
  group("rotate(42 204 120)", [
    box(172, 188, 64, 34, 9, INK),
    shape("M158 20H250L284 104V150Q280 196 204 196Q128 196 124 150V104Z", paint.body),
    shape("M232 20H250L284 104V150Q280 190 226 195Q258 176 258 146V104Z", paint.shade),
    line("M164 46L146 94", paint.light, 8),
    box(116, 108, 176, 18, 5, RUBBER),
    vents(127, 114, 15, 6, STEEL),
    oval(204, 20, 54, 17, paint.light),
    oval(204, 20, 44, 11, INK),
  ]),
  line("M96 136V164Q96 204 140 204H250", IRON, 12),
  ring(84, 128, 42, INK, 8),
  around(84, 128, 3, line("M0 0V-40", INK, 6)),
  disc(84, 128, 10, paint.body),
  wheel(122, 266, 34),
  shape("M316 298Q338 252 356 258Q374 262 392 298Z", STEEL, 4),
];
