import { colors, tones } from "@/theme/colors";

const READABLE = 4.5;

function channels(color: string) {
  if (color.startsWith("#")) return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  return color
    .replace(/[^\d.,]/g, "")
    .split(",")
    .map(Number);
}

function laidOver(translucent: string, ground: string) {
  const top = channels(translucent);
  const alpha = top[3]!;
  return `rgb(${channels(ground).map((value, index) => top[index]! * alpha + value * (1 - alpha))})`;
}

function luminance(color: string) {
  const [red, green, blue] = channels(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test("the measure gives WCAG's 4.54 for #767676 on white", () => {
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(["card", "page", "fill", "track", "brandTint"] as const)("on %s", (ground) => {
  test.each(["text", "textSoft", "textMuted", "brand", "brandText", "danger"] as const)(
    "%s is readable",
    (ink) => {
      expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(READABLE);
    },
  );
});

test.each(["brand", "brandDeep", "danger", "dark", "text"] as const)(
  "white is readable on %s",
  (ground) => {
    expect(contrast(colors.textInverse, colors[ground])).toBeGreaterThanOrEqual(READABLE);
  },
);

test.each(Object.entries(tones))("a pill in %s is readable", (_name, tone) => {
  expect(contrast(tone.text, tone.fill)).toBeGreaterThanOrEqual(READABLE);
});

test("dark text is readable on the yellow accent", () => {
  expect(contrast(colors.text, colors.accent)).toBeGreaterThanOrEqual(READABLE);
});

test("the hero's counts are readable at the light end of its gradient", () => {
  const strip = laidOver(colors.glass, colors.brand);

  expect(contrast(colors.textInverse, strip)).toBeGreaterThanOrEqual(READABLE);
});

test("white is readable on the scrim over a white photo", () => {
  const scrim = laidOver(colors.scrim, "#FFFFFF");

  expect(contrast(colors.textInverse, scrim)).toBeGreaterThanOrEqual(READABLE);
});
