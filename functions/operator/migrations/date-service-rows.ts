import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";

import { activitySchema } from "@/domain/activity/activity";
import { recordOf } from "@/functions/records/records";

import type { MigrationStep } from "./step";

// An old row does not say which time zone its author was in. These are counted from midnight UTC.
const NOON_MS = 12 * millisecondsInHour;
const END_OF_PACIFIC_DAY_MS = 32 * millisecondsInHour;

/** The first release listed a service entry under the day that it was logged, whatever its date. */
export const dateServiceRows: MigrationStep = {
  name: "date-service-rows",
  documentsOf: (data) => data.activity.where("kind", "==", "service"),
  mayNeedChange: (row) => !row.date,
  async migrate(transaction, data, document) {
    const row = activitySchema.parse(document.data());
    if (row.kind !== "service" || row.date !== null) return false;

    const id = row.id.replace(/^service-/, "");
    const entry = await transaction.get(recordOf(data, { kind: "service", id }));
    const date = z.iso.date().safeParse(entry.get("date")).data;
    if (!date) return false;

    const midnight = Date.parse(date);
    const isBackDated = row.happenedAt >= midnight + END_OF_PACIFIC_DAY_MS;
    const happenedAt = isBackDated ? midnight + NOON_MS : row.happenedAt;
    transaction.set(data.activity.doc(row.id), { ...row, date, happenedAt });
    return true;
  },
};
