import { millisecondsInDay } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_UPLOAD_BYTES_A_DAY } from "@/domain/limits";
import type { CompanyData } from "@/functions/collections";

/**
 * Counts bytes against the company's UTC day, or refuses them. It adds first and reads afterwards,
 * so parallel calls cannot pass the limit, and no phone waits for another's lock.
 */
export async function countUploadBytes(
  data: CompanyData,
  bytes: number,
  now: number,
): Promise<void> {
  const day = new Date(now).toISOString().slice(0, "YYYY-MM-DD".length);
  const counter = data.company.collection("uploadDays").doc(day);
  const forgetAt = new Date(now + 2 * millisecondsInDay);
  const [company] = await Promise.all([
    data.company.get(),
    counter.set({ bytes: FieldValue.increment(bytes), forgetAt }, { merge: true }),
  ]);
  const total = Number((await counter.get()).get("bytes"));
  if (total <= MAX_UPLOAD_BYTES_A_DAY[company.data()?.plan ?? "free"]) return;

  await counter.update({ bytes: FieldValue.increment(-bytes) });
  throw new AppError(
    "upload-limit",
    t(
      "Your company has reached today's limit for photo uploads. The rest stay on this device and can go tomorrow.",
    ),
  );
}
