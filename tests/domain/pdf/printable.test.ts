import { printable } from "@/functions/pdf/printable";

test.each([
  ["Truck 🚚 4", "Truck 4"],
  ["👷🏽‍♀️ Ana ⚠️🇲🇽", "Ana"],
  ["₡125 000", "¢125 000"],
  ["Pump, 1⅓ hp, ⌀50", "Pump, 1 1/3 hp, Ø50"],
  ["Sawzall® #2 Łódź", "Sawzall® #2 Łódź"],
])("%s is printed as %s", (text, printed) => {
  expect(printable(text)).toBe(printed);
});
