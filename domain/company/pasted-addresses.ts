import { emailField, tidyName } from "@/domain/fields";

export interface PastedAddress {
  /** As it was pasted. */
  text: string;
  /** Null if the text is no address. */
  email: string | null;
  name: string | null;
}

/** Up to the next comma, semicolon or line break that is not inside a quoted name. */
const ENTRY = /(?:"[^"\n]*"|[^,;\n])+/g;
/** `Sam Lee <sam@example.com>`, or a name and an address from two cells of a spreadsheet. */
const NAMED_ADDRESS = /^([^<>]*)<([^<>]*)>$|^([^@]*)\t(\S+)$/;

function readAddress(text: string, address: string, name = ""): PastedAddress {
  const email = /\s/.test(address) ? null : (emailField.safeParse(address).data ?? null);
  // Mail apps repeat the address as the name of a contact that has none.
  const ownName = name.includes("@") ? "" : tidyName(name.replaceAll('"', ""));
  return { text, email, name: ownName || null };
}

function readEntry(entry: string): PastedAddress[] {
  const named = NAMED_ADDRESS.exec(entry);
  if (named) {
    const [, name, address, nameCell, addressCell = ""] = named;
    return [readAddress(entry, address?.trim() ?? addressCell, name ?? nameCell)];
  }
  const words = entry.split(/\s+/);
  const addresses = words.every((word) => word.includes("@")) ? words : [entry];
  return addresses.map((address) => readAddress(address, address));
}

/** Everything in a pasted list, in its order. An address that is repeated counts once. */
export function readPastedAddresses(pasted: string): PastedAddress[] {
  const entries = (pasted.match(ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean);
  return entries
    .flatMap(readEntry)
    .filter(
      ({ email }, position, all) =>
        email === null || position === all.findIndex((other) => other.email === email),
    );
}
