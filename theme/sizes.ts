export const breakpoints = { compact: 360, tablet: 700, sidebar: 1000 } as const;

export const widths = {
  signIn: 460,
  dialog: 460,
  form: 600,
  detail: 760,
  grid: 1100,
  sidebar: 232,
} as const;

export type ContentWidth = "form" | "detail" | "grid";

export const touch = { target: 48, input: 52, main: 56 } as const;
