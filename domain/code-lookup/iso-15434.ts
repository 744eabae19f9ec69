import { GROUP_SEPARATOR, type Gs1Fields, parseElements } from "./gs1";

/*
 * An ISO 15434 label starts with "[)>" and the number of a format, and then lists fields between
 * control characters. Each field starts with a tag that says what it holds.
 */

const HEADER = "[)>";
/** The control characters themselves, or their names as scanners and `printIsoLabel` write them. */
const SEPARATORS = /[\x04\x1c-\x1f␄␝␞]|[<{[](?:gs|rs|eot)[>}\]]/i;
const GS1_FORMAT = "05";

const DATA_IDENTIFIERS = { serial: /^s/i, part: /^1p/i };
const TEXT_IDENTIFIERS = { serial: /^(ser|seq|ucn) /i, part: /^pn[or] /i };
const TAGS_BY_FORMAT = new Map([
  ["06", DATA_IDENTIFIERS],
  ["12", TEXT_IDENTIFIERS],
  ["dd", TEXT_IDENTIFIERS],
]);

export interface IsoLabel {
  format: string;
  fields: string[];
}

export function hasIsoHeader(text: string): boolean {
  return text.startsWith(HEADER);
}

export function parseIsoLabel(text: string): IsoLabel | null {
  if (!hasIsoHeader(text)) return null;
  const [format = "", ...fields] = text
    .slice(HEADER.length)
    .split(SEPARATORS)
    .flatMap((part) => part.trim() || []);
  return fields.length > 0 ? { format, fields } : null;
}

export function isoValueOf({ format, fields }: IsoLabel, name: "serial" | "part"): string | null {
  const tag = TAGS_BY_FORMAT.get(format.toLowerCase())?.[name];
  const field = tag && fields.find((text) => tag.test(text));
  return field ? field.replace(tag, "").trim() || null : null;
}

export function gs1FieldsIn({ format, fields }: IsoLabel): Gs1Fields | null {
  return format === GS1_FORMAT ? parseElements(fields.join(GROUP_SEPARATOR), true) : null;
}

/** With names in place of the control characters, which a text field can't show. */
export function printIsoLabel({ format, fields }: IsoLabel): string {
  return `${HEADER}<RS>${[format, ...fields].join("<GS>")}`;
}
