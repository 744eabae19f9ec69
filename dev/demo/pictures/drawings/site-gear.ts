import {
  AMBER,
  type Drawing,
  INK,
  IRON,
  RED,
  RUBBER,
  STEEL,
  WHITE,
} from "@/dev/demo/pictures/paints";
import { vents, wheel } from "@/dev/demo/pictures/parts";
import { around, box, disc, line, oval, repeat, ring, shape } from "@/dev/demo/pictures/shapes";

export const ladder: Drawing = (paint) => [
  line("M228 20L312 292", paint.shade, 13),
  line("M216 168H272M210 250H298", STEEL, 6),
  repeat(5, (step) => line(`M${152 - step * 10} ${62 + step * 48}h${70 + step * 7}`, STEEL, 14)),
  repeat(5, (step) => line(`M${152 - step * 10} ${58 + step * 48}h${70 + step * 7}`, WHITE, 5)),
  line("M160 20L102 290M224 20L208 290", paint.body, 16),
  line("M153 42L104 268M220 42L207 268", paint.light, 3),
  box(144, 2, 100, 26, 7, INK),
  line("M104 280l-2 11M208 280v11M309 282l3 10", INK, 18),
];

export const shopVacuum: Drawing = (paint) => {
  const hose = "M232 152Q296 156 292 84Q292 22 330 24Q362 28 358 110";
  return [
    line(hose, INK, 22),
    `<path d="${hose}" fill="none" stroke="${IRON}" stroke-width="20" stroke-dasharray="3 8"/>`,
    line("M358 110L350 274", RUBBER, 15),
    shape("M338 272h24l26 25h-78Z", INK),
    shape("M62 116H236L222 264H76Z", paint.body, 12),
    shape("M208 116H238L224 266H198Z", paint.shade, 8),
    line("M80 146l8 92", paint.light, 8),
    line("M118 196h56M120 218h52", paint.shade, 7),
    line("M118 54V32H180V54", INK, 12),
    box(88, 48, 122, 60, 24, RUBBER),
    vents(122, 66, 6, 18),
    box(46, 96, 206, 28, 11, INK),
    box(138, 110, 22, 34, 5, STEEL),
    box(218, 136, 30, 34, 7, INK),
    box(58, 254, 182, 20, 9, RUBBER),
    wheel(76, 282, 18),
    wheel(222, 282, 18),
  ];
};

export const workLight: Drawing = (paint) => [
  repeat(3, (step) => oval(200, 130, 150 + step * 22, 104 + step * 16, "#FFF8D040")),
  line("M160 44V18H240V44", INK, 13),
  line("M104 292L140 252H260L296 292", paint.shade, 14),
  line("M86 293h36M278 293h36", INK, 15),
  line("M82 130V212Q82 234 106 234H294Q318 234 318 212V130M200 234v16", RUBBER, 12),
  box(68, 114, 264, 30, 9, INK),
  box(94, 40, 212, 174, 26, paint.body),
  box(108, 54, 184, 146, 16, INK),
  box(118, 64, 164, 126, 10, "#FFEFA8"),
  repeat(12, (step) => disc(146 + (step % 4) * 36, 91 + Math.floor(step / 4) * 36, 12, "#FFFFFF")),
];

export const cordReel: Drawing = (paint) => [
  line("M96 292L150 40Q154 18 176 18H196Q218 18 222 40L276 292", IRON, 13),
  line("M166 18h40", INK, 22),
  line("M82 293h36M256 293h36", INK, 14),
  line("M280 130Q328 170 312 240Q304 288 346 284", AMBER, 9),
  line("M374 278h16m-16 12h16", STEEL, 4),
  box(340, 270, 36, 28, 8, INK),
  disc(186, 162, 114, INK),
  repeat(3, (step) => ring(186, 162, 84 + step * 10.5, AMBER, 8)),
  disc(186, 162, 78, paint.shade),
  disc(186, 162, 69, paint.body),
  around(186, 162, 4, disc(0, -40, 19, WHITE) + line("M-6-47v9m12-9v9M0-30v1", INK, 4)),
  disc(186, 162, 10, RED),
];
