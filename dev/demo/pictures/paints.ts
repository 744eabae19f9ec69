export const INK = "#1F232A";
export const RUBBER = "#333944";
export const IRON = "#566070";
export const STEEL = "#929DAC";
export const CHROME = "#C7CFDA";
export const WHITE = "#F8FAFC";
export const RED = "#E5382F";
export const GREEN = "#4ADE80";
export const AMBER = "#F2B01E";
export const BRASS = "#C99A3B";
export const WOOD = "#D9A45F";

export interface Paint {
  body: string;
  shade: string;
  light: string;
}

/** Parts from back to front, in a box 400 wide and 300 high whose bottom edge is the ground. */
export type Drawing = (paint: Paint) => string[];

const yellow = { body: "#F7B90B", shade: "#D69A00", light: "#FFD95E" };
const red = { body: "#D7262B", shade: "#A91A20", light: "#F0605C" };
const teal = { body: "#0E8C96", shade: "#096A73", light: "#45B6BD" };
const navy = { body: "#1B5A9E", shade: "#124277", light: "#4C86C6" };
const blue = { body: "#1E86D8", shade: "#1466AB", light: "#64B1EE" };
const orange = { body: "#F26F1D", shade: "#C8540E", light: "#FF9D5A" };
const green = { body: "#23974F", shade: "#17733A", light: "#5AC080" };
const lime = { body: "#B4CC1F", shade: "#8FA510", light: "#D6E866" };

export const BRAND_PAINTS = {
  Bosch: navy,
  DAP: blue,
  DeWalt: yellow,
  Diablo: red,
  Generac: orange,
  Hilti: red,
  Honda: red,
  Louisville: orange,
  Makita: teal,
  "Metabo HPT": green,
  Milwaukee: red,
  Multiquip: orange,
  Paslode: orange,
  Ridgid: orange,
  Ryobi: lime,
  Sika: yellow,
  Southwire: green,
  Spax: green,
  Stabila: yellow,
  "Wacker Neuson": yellow,
  Werner: blue,
} satisfies Record<string, Paint>;

export type Brand = keyof typeof BRAND_PAINTS;
