import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aTagging } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord, storeRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });
const oneStickerOnBoth = ["drill", "saw"].map((toolId) => aTagging({ toolId, tagCode: "QR-1" }));
const outcomesOf = (verdicts) => verdicts.map((each) => each.refusalCode ?? each.state).sort();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTools([{ id: "drill" }, { id: "saw" }]);
});

test("a sticker that two phones send at once goes to one tool", async () => {
  const verdicts = await Promise.all(
    oneStickerOnBoth.map((record) => sendRecord(backend, company.field, record)),
  );

  expect(outcomesOf(verdicts)).toEqual(["applied", "tag-taken"]);
});

test("a sticker that is on two records of one call goes to one tool", async () => {
  const stored = await Promise.all(
    oneStickerOnBoth.map((record) => storeRecord(backend, company.field, record)),
  );

  const records = stored.map(({ kind, id }) => ({ kind, id }));
  const { verdicts } = await backend.call(company.field, "judgeRecords", { records });

  expect(outcomesOf(verdicts)).toEqual(["applied", "tag-taken"]);
});

test("of two stickers sent at once for one tool, one is refused", async () => {
  const verdicts = await Promise.all(
    ["QR-1", "QR-2"].map((tagCode) => sendRecord(backend, company.field, aTagging({ tagCode }))),
  );

  expect(outcomesOf(verdicts)).toEqual(["applied", "has-tag"]);
});

test("an edit can't take a code that a tagging gave", async () => {
  await sendRecord(backend, company.field, aTagging({ tagCode: "QR-1" }));

  const edit = { toolId: "saw", changes: { tagCode: "qr-1" } };

  expect(await outcomeOf(backend.call(company.admin, "editTool", edit))).toBe("code-taken");
});
