import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { labelNumberOf } from "@/domain/labels/label-links";
import { CODE_FIELDS } from "@/domain/tools/codes";
import { type CompanyData, typed } from "@/functions/collections";
import { findTakenCodes } from "@/functions/shared/code-claims";

const counterSchema = z.object({ lastSerial: z.int() });

/** All companies share the counter, so where two work on one site, neither's label opens the other's tool. */
function reserveNumbers(db: Firestore, count: number): Promise<string[]> {
  const counter = typed(db.collection("labelNumbers"), counterSchema).doc("counter");
  return db.runTransaction(async (transaction) => {
    const lastSerial = (await transaction.get(counter)).data()?.lastSerial ?? 0;
    transaction.set(counter, { lastSerial: lastSerial + count });
    return Array.from({ length: count }, (_, index) => labelNumberOf(lastSerial + 1 + index));
  });
}

async function withoutTaken(
  db: Firestore,
  data: CompanyData,
  numbers: string[],
): Promise<string[]> {
  const codes = numbers.flatMap((code) => CODE_FIELDS.map((field) => ({ field, code })));
  const claims = await db.runTransaction((reader) => findTakenCodes(reader, data, codes), {
    readOnly: true,
  });
  const taken = new Set(claims.map(({ code }) => code));
  return numbers.filter((number) => !taken.has(number));
}

/** Numbers that were never issued before, and that none of the company's tools has as a code. */
export async function issueLabelNumbers(
  db: Firestore,
  data: CompanyData,
  count: number,
): Promise<string[]> {
  const numbers: string[] = [];
  while (numbers.length < count) {
    const reserved = await reserveNumbers(db, count - numbers.length);
    numbers.push(...(await withoutTaken(db, data, reserved)));
  }
  return numbers;
}
