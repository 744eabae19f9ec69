import { labelNumberInLink, toolIdInLink } from "@/domain/labels/label-links";
import { normalizeCode } from "@/domain/tools/codes";

import { parseDigitalLink } from "./digital-link";
import {
  GROUP_SEPARATOR,
  type Gs1Fields,
  identityOf,
  parseBracketed,
  parseElements,
  PRODUCT,
  SERIAL,
  toBracketed,
} from "./gs1";
import { gtinsOf } from "./gtin";
import { gs1FieldsIn, isoValueOf, parseIsoLabel, printIsoLabel } from "./iso-15434";
import { isLink } from "./link";

const UNPRINTED_ENDS = /^[\s\x00-\x1f\u200b]+|[\s\x00-\x1f\u200b]+$/g;
/** A scanner may name the kind of barcode first: ]A0 for Code 39, ]Q1 for QR, and so on. */
const SYMBOLOGY_PREFIX = /^\][a-z][0-9a-c][\s\x1d]*(?=\S)/i;
const GS1_MARK = /^\s*(\]([Cc]1|e0|[Dd][25]|[Qq][34]|[JjZz]1)|(\]..)?\x1d)/;
const CODE_39_GUARDS = /^\*([^*]+)\*$/;
const CODABAR_GUARDS = /^[a-d]([\d$:/.+-]{2,})[a-d]$/;
const STARTS_LIKE_GS1 = /^[([]?\d\d/;

/** What a code says, apart from how one scanner or person happened to write it. */
export interface Label {
  /** Trimmed and in lower case, and otherwise as given. */
  exact: string;
  /** Without what a scanner adds around it. For one of Toolhand's blank labels, its number. */
  body: string;
  /** Two codes that share one of these are the same label. */
  spellings: string[];
  /** Codabar without its start and stop letters, which some phones drop. */
  unguarded: string | null;
  /** The kind of thing that it is on, as a 14-digit GTIN or as the part number beside a serial. */
  product: string | null;
  /** The serial number inside a GS1 or ISO 15434 label. */
  serial: string | null;
  /** The tool that Toolhand printed it for. */
  toolId: string | null;
}

function bodyOf(code: string): string {
  const body = code
    .replace(UNPRINTED_ENDS, "")
    .replace(SYMBOLOGY_PREFIX, "")
    .replace(CODE_39_GUARDS, "$1")
    .trim();
  return labelNumberInLink(body) ?? body;
}

function gs1FieldsOf(code: string, body: string): Gs1Fields | null {
  if (isLink(body)) return parseDigitalLink(body);
  if (!STARTS_LIKE_GS1.test(body)) return null;
  return parseBracketed(body) ?? parseElements(body, GS1_MARK.test(code));
}

export function readLabel(code: string): Label {
  const bodyAsWritten = bodyOf(code);
  const body = normalizeCode(bodyAsWritten);
  const iso = parseIsoLabel(body);
  const isoSerial = iso && isoValueOf(iso, "serial");
  const isoPart = iso && isoSerial ? isoValueOf(iso, "part") : null;
  const fields = iso ? gs1FieldsIn(iso) : gs1FieldsOf(code, body);
  const gtins = gtinsOf(body);

  const spellings = [body, ...gtins.map((gtin) => toBracketed([[PRODUCT, gtin]]))];
  if (fields) spellings.push(identityOf(fields).toLowerCase());
  if (iso) spellings.push(printIsoLabel(iso));
  return {
    exact: normalizeCode(code),
    body,
    spellings,
    unguarded: CODABAR_GUARDS.exec(body)?.[1] ?? null,
    product: fields?.get(PRODUCT) ?? gtins[0] ?? isoPart,
    serial: fields?.get(SERIAL)?.toLowerCase() ?? isoSerial,
    toolId: toolIdInLink(bodyAsWritten),
  };
}

/** True for a code that every tool of one make and model carries. */
export function isRetailBarcode(code: string): boolean {
  const { product, serial } = readLabel(code);
  return product !== null && serial === null;
}

/** A scanned code fit to show and to store: the same label, with nothing invisible in it. */
export function tidyCode(code: string): string {
  const body = bodyOf(code);
  const iso = parseIsoLabel(body);
  if (iso) return printIsoLabel(iso);

  const fields = body.includes(GROUP_SEPARATOR) ? parseElements(body, true) : null;
  return fields ? toBracketed(fields) : body;
}
