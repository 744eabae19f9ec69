import { colors, tones } from "@/theme";

export const ink = colors.brandDeep;
export const blue = colors.brand;
export const soft = colors.brandSoft;
export const tint = colors.brandTint;
export const paper = colors.card;
export const amber = tones.amber.solid;
export const green = tones.green.solid;
