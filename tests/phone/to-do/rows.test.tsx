import { network, openAppAs, restartApp, screen, tap } from "@/tests/phone/support";
import { aJobSite, handOverTo } from "@/tests/phone/support/hand-over";
import { aCheck, aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

const DAY_MS = 24 * 60 * 60_000;

test.each([
  ["not_here", /^Found it/, "Yes, it's here"],
  ["broken", /^Fixed/, "It's fixed"],
])("a holder ends a %s report from its row, with no signal", async (result, action, answer) => {
  const { backend, company, drill } = await aJobSite();
  const report = { result, toolId: drill.id, whereType: "member", whereId: company.field.id };
  await sendRecord(backend, company.admin, aCheck(report));
  await openAppAs(company.field, { at: "to-do" });
  await screen.findByText("Problems with your tools");
  await network.goOffline();

  await tap(action);
  await tap(answer);

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

async function decline({ backend, company, clinic, drill }, reason: string) {
  const { id } = await sendRecord(
    backend,
    company.field,
    aTransfer({ toolId: drill.id, toId: clinic.id }),
  );
  await backend.call(company.admin, "declineTransfer", { transferId: id, reason });
  return id;
}

test("an answer that was read stays away after a restart", async () => {
  const site = await aJobSite({ fieldTransfersEnabled: false });
  await decline(site, "Needed at the yard");
  await openAppAs(site.company.field, { at: "to-do" });
  await tap("OK");

  await restartApp();

  await tap(/^To do/, "tab");
  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("a new phone shows an answer from last week", async () => {
  const site = await aJobSite({ fieldTransfersEnabled: false });
  const older = await decline(site, "Needed at the yard");
  await site.company.data.requests
    .doc(older)
    .update({ updatedAt: new Date(Date.now() - 7 * DAY_MS) });
  await decline(site, "Still needed");

  await openAppAs(site.company.field, { at: "to-do" });

  expect(await screen.findByText(/Needed at the yard/)).toBeOnTheScreen();
});

test("refused work leads from To do to its reason", async () => {
  const { backend, company, drill, openTransferForm } = await aJobSite();
  await openTransferForm();
  await network.goOffline();
  await handOverTo("Harbor Clinic");
  await tap("Back");
  await tap(/^To do/, "tab");
  await backend.call(company.admin, "changeTools", {
    toolIds: [drill.id],
    change: { type: "retire", reason: "sold" },
  });
  await network.goOnline();

  await tap(/^1 item needs you/);

  expect(await screen.findByText(/retired/)).toBeOnTheScreen();
});
