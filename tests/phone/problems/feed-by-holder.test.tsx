import { migrateCompany } from "@/functions/operator/migrate";
import { openAppAs, screen, tap, waitFor } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { aCheck, anActivity, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend();

/** Ana has sent a drill to the clinic, and Olga has sent it on to the mill. */
async function aBusyCompany() {
  const company = await makeCompany(backend);
  await company.addTool({ id: "drill" });
  await company.addProject({ id: "clinic", name: "Harbor Clinic" });
  await company.addProject({ id: "mill", name: "Mill Street" });
  const send = (author, record) => sendRecord(backend, author, { ...record, toolId: "drill" });
  await send(company.field, aTransfer({ toId: "clinic", comment: "To the clinic" }));
  await send(company.admin, aTransfer({ toId: "mill", comment: "To the mill" }));
  return { ...company, send };
}

const feedShows = (...comments) =>
  waitFor(() => {
    const shown = screen.queryAllByText(/^“.*”$/).map(({ props }) => props.children);
    expect(shown.sort()).toEqual(comments.map((comment) => `“${comment}”`).sort());
  });

test("the feed filters by a person", async () => {
  await openAppAs((await aBusyCompany()).admin, { at: "activity" });

  await tap("Crew", "button");
  await tap(/Olga Marsh/, "radio");

  await feedShows("To the mill");
});

test("the feed filters by a place and a kind together", async () => {
  const { admin, send } = await aBusyCompany();
  await send(
    admin,
    aCheck({ result: "broken", whereType: "project", whereId: "mill", comment: "Smokes" }),
  );

  await openAppAs(admin, { at: "activity?holder=mill&kind=checks" });

  await feedShows("Smokes");
});

test("a place's feed has a load that went to someone who works there", async () => {
  const { admin, field, send } = await aBusyCompany();
  const toAna = { toType: "member", toId: field.id, batchId: "load" };
  await send(admin, aTransfer({ ...toAna, atId: "mill", comment: "For Ana" }));

  await openAppAs(admin, { at: "activity?holder=mill" });

  await feedShows("To the mill", "For Ana");
});

test("a place's feed has the rows of a place that was merged into it", async () => {
  const { admin, data } = await aBusyCompany();
  await data.projects.doc("mill").update({ sameAs: "clinic" });

  await openAppAs(admin, { at: "activity?holder=clinic" });

  await feedShows("To the clinic", "To the mill");
});

test("a row that the first release stored is found once it is migrated", async () => {
  const { id, admin, data } = await aBusyCompany();
  const route = { from: { type: "project", id: "mill" }, to: { type: "none", id: null } };
  const { atIds: _notYetStored, ...old } = anActivity({
    kind: "transfer",
    ...route,
    decidedBy: null,
    text: "Long ago",
  });
  await data.company
    .collection("activity")
    .doc(old.id)
    .set({ ...old, at: new Date(old.at), happenedAt: new Date(old.at) });
  await migrateCompany(backend.db, id);

  await openAppAs(admin, { at: "activity?holder=mill" });

  await feedShows("To the mill", "Long ago");
});
