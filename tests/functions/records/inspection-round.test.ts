import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aCorrectionOf, aServiceEntry } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, failure;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTools([{ id: "rope" }, { id: "harness" }]);
  const inspect = (fields) =>
    sendRecord(backend, company.field, aServiceEntry({ batchId: "round", ...fields }));
  await inspect({ toolId: "rope", outcome: "passed", text: "" });
  failure = await inspect({ toolId: "harness", outcome: "failed", text: "Frayed strap" });
});

test("the inspections of one Save share a row of the feed", async () => {
  expect(await company.list("activity")).toMatchObject([
    {
      toolId: null,
      outcome: null,
      text: null,
      load: [
        { toolId: "rope", outcome: "passed" },
        { toolId: "harness", outcome: "failed", text: "Frayed strap" },
      ],
    },
  ]);
});

test("a cost that is added to one of them is in the feed once", async () => {
  await sendRecord(backend, company.admin, aCorrectionOf(failure, { costCents: 4500 }));

  const rows = await company.list("activity");

  expect(rows.filter(({ costCents }) => costCents)).toMatchObject([
    { toolId: "harness", costCents: 4500 },
  ]);
});
