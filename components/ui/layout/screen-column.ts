import { createContext } from "react";
import type { ViewStyle } from "react-native";

import { widths, type ContentWidth } from "@/theme";

export function centredColumn(width: ContentWidth, gutter: number): ViewStyle {
  return { width: "100%", maxWidth: widths[width] + 2 * gutter, alignSelf: "center" };
}

/** The width and padding that the surrounding Screen wants for what scrolls in it. */
export const ScreenColumnContext = createContext<ViewStyle>({});
