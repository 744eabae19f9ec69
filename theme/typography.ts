import type { TextStyle } from "react-native";

/** Each weight is its own family: Android ignores `fontWeight` on a font loaded at run time. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  hero: { fontFamily: fonts.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  // Browsers on phones zoom in on a field under 16, and a line height pushes iOS's text off centre.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  // Only for words inside a small photo's frame.
  fine: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 12 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far system text may enlarge words that share one row, such as tabs and counts. */
export const TIGHT_FONT_SCALE = 1.4;

/** The same, where one long word has only a third of the screen or less. */
export const TIGHTEST_FONT_SCALE = 1.2;
