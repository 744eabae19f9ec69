/** With the marks that join several into one. © and ® are left alone, since the font has them. */
const EMOJI = /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u200D|\uFE0F|\u20E3/gu;

/** The font has no sign for Costa Rica's colón, for a diameter or for thirds. */
const LOOKALIKES: Record<string, string> = { "₡": "¢", "⌀": "Ø", "⅓": " 1/3", "⅔": " 2/3" };

/** The text without the emoji and signs that the font would print as empty boxes. */
export function printable(text: string): string {
  const spelled = Array.from(text.replace(EMOJI, ""), (sign) => LOOKALIKES[sign] ?? sign);
  return spelled.join("").replace(/ {2,}/g, " ").trim();
}
