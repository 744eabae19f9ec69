/** Values for the `boxShadow` style. */
export const shadows = {
  card: "0 1px 2px rgba(17, 24, 39, 0.05), 0 2px 8px rgba(17, 24, 39, 0.06)",
  raised: "0 1px 3px rgba(17, 24, 39, 0.16)",
  floating: "0 6px 16px rgba(17, 24, 39, 0.24)",
} as const;
