import type { Theme } from "@react-navigation/native";

import { colors } from "./colors";
import { fonts } from "./typography";

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: "normal" },
    medium: { fontFamily: fonts.semibold, fontWeight: "normal" },
    bold: { fontFamily: fonts.bold, fontWeight: "normal" },
    heavy: { fontFamily: fonts.extrabold, fontWeight: "normal" },
  },
};
