import {
  BRASS,
  CHROME,
  type Drawing,
  INK,
  IRON,
  RUBBER,
  STEEL,
  WHITE,
} from "@/dev/demo/pictures/paints";
import { battery, vents } from "@/dev/demo/pictures/parts";
import { box, disc, group, line, repeat, shape } from "@/dev/demo/pictures/shapes";

const sideGrip = [
  box(243, 122, 44, 10, 5, INK),
  box(250, 128, 30, 72, 10, RUBBER),
  repeat(4, (step) => line(`M257 ${146 + step * 12}h16`, INK, 4)),
  box(246, 194, 38, 11, 5, INK),
];

export const drillDriver: Drawing = (paint) => [
  box(172, 102, 24, 36, 9, INK),
  shape("M108 92H180L168 142L156 230H92L108 150Z", paint.body),
  shape("M102 98H134Q146 150 128 224H90L106 150Q112 120 102 98Z", RUBBER),
  line("M167 154l-9 62", RUBBER, 9),
  shape("M84 226H166L196 244H76Z", paint.body, 10),
  battery(66, 246, paint),
  shape("M320 55H386L396 60L386 65H320Z", STEEL, 2),
  repeat(4, (step) => line(`M${342 + step * 12} 65l7-10`, IRON, 3)),
  shape("M280 38H308L326 48V72L308 82H280Z", RUBBER),
  repeat(3, (step) => line(`M290 ${48 + step * 12}h18`, IRON, 4)),
  box(216, 26, 42, 68, 8, STEEL),
  line("M232 36h16", CHROME, 5),
  box(250, 28, 32, 64, 7, INK),
  repeat(4, (step) => line(`M262 ${42 + step * 12}h8`, CHROME, 3)),
  box(44, 22, 60, 78, 26, INK),
  box(62, 18, 168, 86, 22, paint.shade),
  box(62, 18, 168, 72, 22, paint.body),
  line("M88 29H206", paint.light, 6),
  box(160, 10, 34, 10, 4, INK),
  vents(84, 48, 3, 28),
  shape("M138 52H208L202 74H132Z", INK),
  line("M148 63h42", paint.body, 4),
];

export const hammerDrill: Drawing = (paint) => [
  box(257, 88, 16, 38, 2, IRON),
  ...sideGrip,
  ...drillDriver(paint),
];

export const damagedHammerDrill: Drawing = (paint) => [
  shape("M257 88h16v20l-5-6l-5 10l-6-6Z", IRON, 1),
  group("rotate(-38 276 112)", [
    shape("M257 126h16v-16l-5 6l-5-5l-6 7Z", IRON, 1),
    ...sideGrip,
    line("M266 124l-7 18l12 12l-10 16l7 16", WHITE, 4),
  ]),
  ...drillDriver(paint),
  shape("M116 18h38l-10 13l-8-3l-7 14Z", INK, 1),
  line("M130 38l-11 17l8 13l-10 15l7 19M119 55l-9-8M117 83l-14 8M144 30l18 11l14-5", INK, 3.5),
  line("M160 290l30-20M174 292l22-14M74 258l18-7", CHROME, 2.5),
  shape("M250 298l10-15l18 7l8 8ZM304 299l8-9l9 9Z", paint.body, 2),
  shape("M228 299l5-9l9 9Z", INK, 2),
];

export const impactDriver: Drawing = (paint) => [
  box(214, 112, 24, 34, 9, INK),
  shape("M152 102H222L212 150L204 230H140L154 156Z", paint.body),
  shape("M162 134H196L188 216H150Z", RUBBER, 12),
  repeat(4, (step) => line(`M${168 - step * 2} ${150 + step * 17}h18`, INK, 4)),
  shape("M134 226H214L246 244H126Z", paint.shade, 10),
  battery(116, 246, paint),
  shape("M300 68H340L352 72L340 76H300Z", BRASS, 2),
  box(280, 58, 28, 28, 5, INK),
  shape("M226 36H252Q284 46 284 72Q284 98 252 108H226Z", STEEL),
  line("M244 46q20 2 28 16", CHROME, 6),
  box(98, 34, 50, 78, 20, INK),
  box(116, 28, 124, 88, 20, paint.shade),
  box(116, 28, 124, 74, 20, paint.body),
  line("M138 39H218", paint.light, 6),
  vents(136, 58, 2, 28),
  shape("M174 60H238V84H164Z", RUBBER),
  disc(246, 112, 6, WHITE),
];

export const nailGun: Drawing = (paint) => [
  group("rotate(19 300 250)", [
    box(62, 226, 240, 40, 6, IRON),
    box(78, 235, 208, 22, 3, INK),
    repeat(16, (step) => line(`M${122 + step * 10} 238l-4 16`, BRASS, 3.5)),
    box(88, 230, 22, 32, 5, paint.body),
    box(54, 222, 20, 48, 6, INK),
  ]),
  line("M92 112V164", RUBBER, 16),
  line("M76 100H48", BRASS, 13),
  box(70, 74, 190, 50, 20, paint.body),
  box(106, 72, 104, 54, 14, RUBBER),
  vents(130, 86, 6, 26),
  line("M232 126q0 22-20 28", INK, 11),
  box(286, 180, 32, 88, 6, RUBBER),
  shape("M293 266h18l-3 31h-12Z", STEEL),
  shape("M250 46H352V128L326 196H278L250 140Z", paint.body, 12),
  shape("M336 46H354V128L328 198H314L336 126Z", paint.shade, 8),
  line("M262 68V128", paint.light, 7),
  box(240, 8, 122, 46, 18, INK),
  vents(279, 22, 5, 16, IRON),
  box(282, 82, 38, 44, 7, INK),
];

export const jackhammer: Drawing = (paint) => [
  shape("M92 298l14-28l46-6l26 34ZM226 298l20-36l44 8l20 28Z", STEEL),
  shape("M106 270l46-6l8 11l-50 6ZM246 262l44 8l6 9l-54-8Z", CHROME, 4),
  shape("M62 298l8-11l11 11ZM324 298l9-14l14 14Z", IRON, 4),
  group("rotate(6 200 298)", [
    shape("M194 216h12v58l-6 22l-6-22Z", IRON, 3),
    box(182, 196, 36, 30, 6, INK),
    shape("M168 136h64l-10 62h-44Z", STEEL),
    line("M184 152l3 36", CHROME, 6),
    line("M108 42H292", IRON, 12),
    box(84, 29, 60, 26, 12, INK),
    box(256, 29, 60, 26, 12, INK),
    box(152, 8, 96, 136, 20, paint.shade),
    box(152, 8, 82, 136, 20, paint.body),
    box(148, 4, 104, 34, 14, RUBBER),
    line("M164 54V118", paint.light, 6),
    box(180, 54, 46, 56, 7, INK),
    repeat(4, (step) => line(`M190 ${66 + step * 11}h26`, IRON, 4)),
    box(158, 132, 84, 14, 6, INK),
  ]),
];
