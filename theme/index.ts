export { colors, tones, type Tone } from "./colors";
export { navigationTheme } from "./navigation-theme";
export { radius } from "./radius";
export { shadows } from "./shadows";
export { breakpoints, touch, widths, type ContentWidth } from "./sizes";
export { spacing } from "./spacing";
export {
  fonts,
  TIGHT_FONT_SCALE,
  TIGHTEST_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from "./typography";
