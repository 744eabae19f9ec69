import { outcomeOf, QUIET_PROJECT, refusalOf, testBackend } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { readRecord, sendRecord, storeRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, request;
beforeEach(async () => {
  company = await makeCompany(backend, { fieldTransfersEnabled: false });
  await Promise.all([
    company.addTool({ id: "drill" }),
    company.addProject({ id: "clinic" }),
    company.addProject({ id: "yard" }),
  ]);
  const toClinic = aTransfer({ toId: "clinic", capturedAt: at("09:00") });
  request = await sendRecord(backend, company.field, toClinic);
});

const confirm = (admin = company.admin, { id } = request) =>
  backend.call(admin, "confirmTransfer", { transferId: id });
const decline = (admin = company.admin) =>
  backend.call(admin, "declineTransfer", { transferId: request.id, reason: "Needed here." });
const withdraw = (by = company.field) =>
  backend.call(by, "withdrawRequest", { transferId: request.id });
const openRequests = async () =>
  (await company.list("requests")).filter(({ state }) => state === "pending");
const retire = () =>
  backend.call(company.admin, "changeTools", {
    toolIds: ["drill"],
    change: { type: "retire", reason: "sold" },
  });
const holder = async () => (await company.readTool("drill")).holderId;
const rowsOf = async (kind) => (await company.list("activity")).filter((row) => row.kind === kind);

describe("a request", () => {
  test("waits, and the holder is unchanged", async () => {
    expect(request.state).toBe("pending");
    expect(await holder()).toBeNull();
  });

  test("is among the company's open requests", async () => {
    expect(await openRequests()).toMatchObject([request]);
  });

  test.each([
    ["confirmed", () => confirm()],
    ["declined", () => decline()],
    ["withdrawn", () => withdraw()],
  ])("leaves the open requests once it is %s", async (_answer, answer) => {
    await answer();

    expect(await openRequests()).toEqual([]);
  });

  test("for a place that was merged meanwhile takes the tool to the survivor", async () => {
    await company.addProject({ id: "clinic", sameAs: "yard" });

    await confirm();

    expect(await holder()).toBe("yard");
  });

  test("can't be withdrawn by anyone but its author", async () => {
    expect(await outcomeOf(withdraw(company.admin))).toBe("not-allowed");
  });

  test("can't be confirmed once it is withdrawn", async () => {
    await withdraw();

    expect(await outcomeOf(confirm())).toBe("conflict");
  });

  test("shows in the feed as a request", async () => {
    expect(await company.list("activity")).toMatchObject([{ kind: "request" }]);
  });
});

describe("confirming", () => {
  test("moves the tool", async () => {
    await confirm();

    expect(await holder()).toBe("clinic");
  });

  test("records who confirmed, and keeps the request's place in time", async () => {
    await confirm();

    expect(await readRecord(backend, request)).toMatchObject({
      state: "applied",
      decidedBy: company.admin.id,
      orderedAt: at("09:00"),
      toolRevision: 2,
    });
  });

  test("shows in the feed as the requester's transfer", async () => {
    await confirm();

    expect(await rowsOf("transfer")).toMatchObject([
      { byMemberId: company.field.id, decidedBy: company.admin.id },
    ]);
  });

  test("only adds to history if the tool has moved since", async () => {
    await sendRecord(backend, company.admin, aTransfer({ toId: "yard", capturedAt: at("10:00") }));

    await confirm();

    expect((await readRecord(backend, request)).state).toBe("applied");
    expect(await holder()).toBe("yard");
  });

  test("again after a lost reply succeeds", async () => {
    await confirm();

    expect(await confirm()).toEqual({ state: "applied" });
  });

  test("is refused for a retired tool", async () => {
    await retire();

    expect(await outcomeOf(confirm())).toBe("tool-retired");
  });

  test("cannot revive a refused transfer", async () => {
    const refused = await sendRecord(backend, company.field, aTransfer({ toId: "unknown" }));

    expect(await outcomeOf(confirm(company.admin, refused))).toBe("conflict");
  });

  test("cannot come before the server's own verdict", async () => {
    const unjudged = await storeRecord(backend, company.field, aTransfer());

    expect(await outcomeOf(confirm(company.admin, unjudged))).toBe("not-found");
  });

  test("does not reach another company's request", async () => {
    const { admin } = await makeCompany(backend);

    expect(await outcomeOf(confirm(admin))).toBe("not-found");
  });
});

describe("declining", () => {
  test("leaves the holder alone", async () => {
    await decline();

    expect(await holder()).toBeNull();
  });

  test("tells the requester why", async () => {
    await decline();

    expect(await readRecord(backend, request)).toMatchObject({
      state: "declined",
      reason: "Needed here.",
    });
  });

  test("shows in the feed with the reason", async () => {
    await decline();

    expect(await rowsOf("declined")).toMatchObject([{ text: "Needed here." }]);
  });

  test("is still possible for a retired tool", async () => {
    await retire();

    expect(await decline()).toEqual({ state: "declined" });
  });
});

describe("two admins", () => {
  test("answering at once give one result", async () => {
    const second = await company.addMember({ role: "admin" });

    const [confirmed, declined] = await Promise.all([confirm(), decline(second)].map(outcomeOf));

    const { state } = await readRecord(backend, request);
    expect([
      { confirmed: "ok", declined: "conflict", state: "applied", holder: "clinic" },
      { confirmed: "conflict", declined: "ok", state: "declined", holder: null },
    ]).toContainEqual({ confirmed, declined, state, holder: await holder() });
  });

  test("the later is told what the earlier did", async () => {
    const second = await company.addMember({ role: "admin" });
    await decline();

    expect(await refusalOf(confirm(second))).toEqual({
      code: "conflict",
      message: "Olga Marsh has already declined this request.",
    });
  });
});
