/* A GTIN is the number under a retail barcode: UPC-A, UPC-E, EAN-8, EAN-13 or ITF-14. */

const GTIN = /^(\d{8}|\d{12,14})$/;
const UPC_E = /^[01]\d{7}$/;
const FULL_LENGTH = 14;

export function hasCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 === 1 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The 14-digit form, in which all lengths compare. Null for anything that is not a GTIN. */
export function toGtin(digits: string): string | null {
  return GTIN.test(digits) && hasCheckDigit(digits) ? digits.padStart(FULL_LENGTH, "0") : null;
}

/** UPC-E leaves out a run of zeros, and its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const place = Number(code[6]);
  const check = code.slice(7);
  if (place <= 2) return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place <= 4) return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${place}${check}`;
}

/** The products that a retail barcode may stand for. Eight digits can be EAN-8 and UPC-E both. */
export function gtinsOf(code: string): string[] {
  if (!GTIN.test(code)) return [];
  const readings = UPC_E.test(code) ? [expandUpcE(code), code] : [code];
  return readings.flatMap((digits) => toGtin(digits) ?? []);
}
