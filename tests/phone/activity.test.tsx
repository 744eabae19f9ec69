import { testBackend, times, uniqueId } from "@/tests/support/backend";
import { anActivity } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

import { openAppAs, screen, shareSheet, tap, waitFor } from "./support";

const DAY_MS = 24 * 60 * 60_000;
const backend = testBackend();

function log(company, fields) {
  const row = anActivity({
    id: uniqueId(),
    companyId: company.id,
    byMemberId: company.field.id,
    at: Date.now(),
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

test("work from last week that syncs now shows under Today, and says that it is late", async () => {
  const company = await openFeedOf([]);
  await tap("Today", "checkbox");

  await log(company, { happenedAt: Date.now() - 7 * DAY_MS });

  expect(await screen.findByText(/^Synced late · Happened /)).toBeOnTheScreen();
});

test("the last 7 days leave older rows out", async () => {
  await openFeedOf([{ text: "New" }, { text: "Old", at: Date.now() - 9 * DAY_MS }]);
  await screen.findByText("“Old”");

  await tap("Last 7 days", "checkbox");

  await screen.findByText("“New”");
  await expectGone("“Old”");
});

test("a kind leaves other kinds out", async () => {
  await openFeedOf([{ text: "Chuck sticks" }, { kind: "restored" }]);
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
