import { companyData } from "@/functions/collections";
import { migrateCompany } from "@/functions/operator/migrate";
import { composeCodeClaims } from "@/functions/operator/migrations/compose-code-claims";
import { claimDocument } from "@/functions/shared/code-claims";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

const COMPOSED = "pe\u00f1a-1";
const DECOMPOSED = "pen\u0303a-1";

let company;

const run = () => migrateCompany(backend.db, company.id, { steps: [composeCodeClaims] });
const setTag = (toolId, tagCode) =>
  backend.call(company.admin, "editTool", { toolId, changes: { tagCode } });

beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTools([{ id: "drill" }, { id: "saw" }]);
  const data = companyData(backend.db, company.id);
  await data.tools.doc("drill").update({ tagCode: DECOMPOSED });
  await claimDocument(data, `tagCode:${DECOMPOSED}`).set({
    companyId: company.id,
    toolId: "drill",
  });
});

test.each([COMPOSED, DECOMPOSED])(
  "a code claimed by the first release is still taken as %j",
  async (code) => {
    await run();

    expect(await outcomeOf(setTag("saw", code))).toBe("code-taken");
  },
);

test("the code is free once its tool gives it up", async () => {
  await run();
  await setTag("drill", "T-1");

  const { tool } = await setTag("saw", COMPOSED);

  expect(tool.tagCode).toBe(COMPOSED);
});

test("a second run changes nothing", async () => {
  await run();

  expect(await run()).toEqual({ changed: 0, failed: 0 });
});

test("a tool that gives up a shared code leaves the other tool's claim in place", async () => {
  await company.addTool({ id: "grinder", tagCode: COMPOSED });
  await run();

  await setTag("drill", "T-1");

  expect(await outcomeOf(setTag("saw", COMPOSED))).toBe("code-taken");
});
