import { NOBODY } from "@/domain/holders/holder";
import { testBackend, times, uniqueId } from "@/tests/support/backend";
import { anActivity, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

import { openAppAs, screen, shareSheet, tap, waitFor } from "./support";

const DAY_MS = 24 * 60 * 60_000;
const backend = testBackend();

function log(company, fields) {
  const row = anActivity({
    id: uniqueId(),
    companyId: company.id,
    byMemberId: company.field.id,
    at: Date.now(),
    happenedAt: Date.now(),
    ...fields,
  });
  return company.data.activity.doc(row.id).set(row);
}

async function openFeedOf(rows) {
  const company = await makeCompany(backend);
  await Promise.all(rows.map((fields) => log(company, fields)));
  await openAppAs(company.admin);
  await screen.findByText("No tools yet");
  await tap("Activity", "tab");
  return company;
}

const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test("work from last week that syncs now shows in the feed, and says that it is late", async () => {
  const company = await openFeedOf([]);

  await log(company, { happenedAt: Date.now() - 7 * DAY_MS });

  expect(await screen.findByText(/^Synced late · Happened /)).toBeOnTheScreen();
});

test("the last 7 days leave out older work, also if it synced today", async () => {
  await openFeedOf([{ text: "New" }, { text: "Old", happenedAt: Date.now() - 9 * DAY_MS }]);
  await screen.findByText("“Old”");

  await tap("Last 7 days", "checkbox");

  await screen.findByText("“New”");
  await expectGone("“Old”");
});

test("a kind leaves other kinds out", async () => {
  await openFeedOf([{ text: "Chuck sticks" }, { kind: "restored", ended: null, load: [] }]);
  await screen.findByText("“Chuck sticks”");

  await tap("Kind");
  await tap("Retired and restored", "radio");

  await expectGone("“Chuck sticks”");
  expect(await screen.findByText("Ana Reyes restored it")).toBeOnTheScreen();
});

test("an export holds every row, not only the first page", async () => {
  await openFeedOf(times(45, () => ({ text: "Checked" })));

  await tap("Export CSV");

  await waitFor(() => expect(shareSheet.files[0]?.text.match(/Checked/g)).toHaveLength(45));
});

const A_RETURN = {
  kind: "transfer",
  from: NOBODY,
  to: NOBODY,
  decidedBy: null,
  quantity: null,
  atIds: [],
} as const;

test("a row shows its tool's number", async () => {
  const company = await openFeedOf([]);
  const tool = await company.addTool({ internalNumber: "17" });

  await log(company, { toolId: tool.id });

  expect(await screen.findByRole("link", { name: /No\. 17/ })).toHaveTextContent(/added a note/);
});

test("a load is one row that opens to its tools", async () => {
  const company = await openFeedOf([]);
  const tools = await company.addTools([{ name: "Saw" }, { name: "Ladder" }]);
  const load = tools.map(({ id }) => ({
    toolId: id,
    from: NOBODY,
    photoKeys: [],
    quantity: null,
    atIds: [],
  }));
  await log(company, { ...A_RETURN, toolId: null, load });

  await tap(/Ana Reyes returned them/);

  expect(await screen.findByRole("link", { name: /Saw/ })).toBeOnTheScreen();
  expect(await screen.findByRole("link", { name: /Ladder/ })).toBeOnTheScreen();
});

test("the office sees that someone tried to hand over a retired tool", async () => {
  const company = await openFeedOf([]);
  const [{ id: toolId }, clinic] = [await company.addTool(), await company.addProject()];
  await backend.call(company.admin, "changeTools", {
    toolIds: [toolId],
    change: { type: "retire", reason: "lost" },
  });

  await sendRecord(backend, company.field, aTransfer({ toolId, toId: clinic.id }));

  expect(
    await screen.findByText("Ana Reyes tried to move it to Harbor Clinic, but it was retired"),
  ).toBeOnTheScreen();
});
