export const radius = {
  small: 8,
  input: 12,
  button: 14,
  card: 16,
  hero: 24,
  sheet: 24,
  pill: 999,
} as const;
