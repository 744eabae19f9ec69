export const colors = {
  brand: "#1B54D1",
  brandDeep: "#123C9E",
  brandText: "#1746B0",
  brandSoft: "#A9C1F5",
  brandTint: "#E8EFFD",
  accent: "#FFC629",
  danger: "#B91C1C",

  page: "#F7F8FA",
  card: "#FFFFFF",
  fill: "#F3F4F6",
  track: "#EBEDF1",
  divider: "#EEF0F3",
  border: "#E5E7EB",
  borderStrong: "#CFD4DC",
  control: "#858E9C",

  text: "#111827",
  textSoft: "#374151",
  textMuted: "#5B6472",
  textInverse: "#FFFFFF",

  dark: "#111418",
  backdrop: "rgba(17, 24, 39, 0.5)",
  /** Dark enough for white text over a white photo. */
  scrim: "rgba(17, 20, 24, 0.68)",
  glass: "rgba(255, 255, 255, 0.12)",
  glassStrong: "rgba(255, 255, 255, 0.18)",
  glassLine: "rgba(255, 255, 255, 0.28)",
  transparent: "transparent",
} as const;

export type Tone = "green" | "blue" | "purple" | "amber" | "red" | "grey";

interface ToneColors {
  text: string;
  fill: string;
  border: string;
  /** For dots and bars, which carry no text. */
  solid: string;
}

export const tones: Record<Tone, ToneColors> = {
  green: { text: "#166534", fill: "#DCFCE7", border: "#B4EFC8", solid: "#16A34A" },
  blue: { text: colors.brandText, fill: colors.brandTint, border: "#CBDAFA", solid: colors.brand },
  purple: { text: "#6B21A8", fill: "#F3E8FF", border: "#E4CEFC", solid: "#9333EA" },
  amber: { text: "#92400E", fill: "#FEF3C7", border: "#FBE28A", solid: "#D97706" },
  red: { text: colors.danger, fill: "#FEE2E2", border: "#FBC5C5", solid: "#DC2626" },
  grey: { text: "#4B5563", fill: colors.track, border: colors.border, solid: colors.control },
};
