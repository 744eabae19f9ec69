import { millisecondsInDay } from "date-fns/constants";
import type { Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_INVITES_A_DAY } from "@/domain/limits";
import { type CompanyData, typed } from "@/functions/collections";

const sendTimesSchema = z.object({ times: z.array(z.number()) });

/** Counts mails rather than invites, so resending is no way round it. It reads, then writes. */
export async function countInviteMail(
  transaction: Transaction,
  data: CompanyData,
  now: number,
): Promise<void> {
  const counter = typed(data.company.collection("counters"), sendTimesSchema).doc("inviteMails");
  const times = (await transaction.get(counter)).data()?.times ?? [];
  const lastDay = times.filter((time) => now - time < millisecondsInDay);
  if (lastDay.length >= MAX_INVITES_A_DAY) {
    throw new AppError(
      "too-many",
      t("A company can send {{limit}} invites a day. Try again tomorrow.", {
        limit: MAX_INVITES_A_DAY,
      }),
    );
  }
  transaction.set(counter, { times: [...lastDay, now] });
}
