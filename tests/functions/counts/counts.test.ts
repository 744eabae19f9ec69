import { randomUUID } from "node:crypto";

import { countLineOf } from "@/domain/counts/count-row";
import { MAX_TOOLS_A_COUNT } from "@/domain/limits";
import { doneBy } from "@/functions/shared/activity";
import { logShares, shareOf } from "@/functions/shared/shared-rows";
import { outcomeOf, testBackend, times } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend();

async function aTruck() {
  const company = await makeCompany(backend);
  const { id } = await company.addProject();
  const holder = { type: "project", id };
  return {
    company,
    holder,
    read: async () => (await company.data.projects.doc(id).get()).data(),
    save: (countId: string, capturedAt: number, counted = holder) =>
      backend.call(company.field, "saveCount", {
        count: { id: countId, holder: counted, notSeenIds: ["saw"], followsAt: null },
        capturedAt,
        clockErrorMs: 0,
      }),
  };
}

test("an earlier count that arrives late leaves the last count alone", async () => {
  const { save, read } = await aTruck();
  await save("later", 2000);

  await save("earlier", 1000);

  expect((await read()).lastCount.id).toBe("later");
});

test("a count that is sent again adds nothing to the feed", async () => {
  const { save, company } = await aTruck();
  await save("first", 1000);
  await save("second", 2000);

  await save("first", 1000);

  expect((await company.list("activity")).map(({ load }) => load.length)).toEqual([1, 1]);
});

test("a count of a merged place is its survivor's", async () => {
  const { save, read, company, holder } = await aTruck();
  const twin = await company.addProject({ sameAs: holder.id });

  await save("count", 1000, { type: "project", id: twin.id });

  expect((await read()).lastCount.id).toBe("count");
});

test("the largest count, all of amounts, fits in its row of the feed", async () => {
  const { company, holder } = await aTruck();
  const finding = { type: "amount", counted: 12, change: -2, unit: "boxes of 250 screws" };
  const line = { ...doneBy(company.field.id, null, 1000), ...countLineOf("c", holder, finding) };
  const shares = times(MAX_TOOLS_A_COUNT, () => shareOf(line, randomUUID(), null));
  const batch = backend.db.batch();

  logShares(batch, company.data, shares);
  await batch.commit();

  const [{ load }] = await company.list("activity");
  expect(load).toHaveLength(MAX_TOOLS_A_COUNT);
});

test("a field employee can't ask for a count", async () => {
  const { company, holder } = await aTruck();

  const call = backend.call(company.field, "askForCount", {
    holder,
    ask: { memberId: company.admin.id, repeat: "once" },
  });

  expect(await outcomeOf(call)).toBe("not-allowed");
});

test("a removed member can't be asked for a count", async () => {
  const { company, holder } = await aTruck();
  const gone = await company.addMember({ active: false });

  const call = backend.call(company.admin, "askForCount", {
    holder,
    ask: { memberId: gone.id, repeat: "once" },
  });

  expect(await outcomeOf(call)).toBe("not-found");
});
