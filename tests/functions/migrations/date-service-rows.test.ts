import { migrateCompany } from "@/functions/operator/migrate";
import { dateServiceRows } from "@/functions/operator/migrations/date-service-rows";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

/** Stores a service entry's row as the first release did, migrates, and reads the row back. */
async function migratedRow({ date, loggedAt }: { date: string; loggedAt: string }) {
  const { id: companyId, data, field } = await makeCompany(backend);
  await data.company.collection("serviceEntries").doc("entry").set({ date });
  await data.company
    .collection("activity")
    .doc("service-entry")
    .set({
      id: "service-entry",
      companyId,
      kind: "service",
      type: "repair",
      toolId: "drill",
      byMemberId: field.id,
      at: new Date(loggedAt),
      happenedAt: new Date(loggedAt),
      photoKeys: [],
      text: "New chuck",
      costCents: null,
    });

  await migrateCompany(backend.db, companyId, { steps: [dateServiceRows] });
  return (await data.activity.doc("service-entry").get()).data();
}

test("the row of a back-dated service entry moves to the entry's date", async () => {
  const row = await migratedRow({ date: "2027-01-04", loggedAt: "2027-01-05T09:00-05:00" });

  expect(row).toMatchObject({ date: "2027-01-04", happenedAt: Date.parse("2027-01-04T12:00Z") });
});

test("the row of an entry logged on the evening of its date keeps its time", async () => {
  const loggedAt = "2027-01-04T21:00-08:00";

  const row = await migratedRow({ date: "2027-01-04", loggedAt });

  expect(row).toMatchObject({ date: "2027-01-04", happenedAt: Date.parse(loggedAt) });
});
