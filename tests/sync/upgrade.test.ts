import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { companyData } from "@/functions/collections";
import { migrateCompany } from "@/functions/operator/migrate";
import { outcomeOf } from "@/tests/support/backend";
import { copyOfFirstRelease } from "@/tests/support/first-release";

import { backend, newPhone, phoneOf, readFromBucket, waitUntil } from "./support";

// These must pass after every change to a stored format. fixtures/first-release has the story.

const REFUSED_ITEMS = 2;
const TOOL_COUNT = 13;
const PROJECTS = ["Elm Court", "Harbor Clinic", "Main Yard", "Old School", "River Bridge"];
const HOLDERS = {
  auger: "Ana Reyes",
  compressor: "Main Yard",
  drill: "Ben Okafor",
  generator: "River Bridge",
  grinder: "Ben Okafor",
  ladder: "Harbor Clinic",
  laser: "Carl Novak",
  mixer: "Harbor Clinic",
  saw: "Harbor Clinic",
};

let old, phone;
beforeEach(() => {
  old = copyOfFirstRelease();
});

async function upgradeServer() {
  await old.putOnServer(backend);
  return migrateCompany(backend.db, old.companyId);
}

async function openOldPhone({ hasSignal }) {
  phone = await newPhone(old.ana);
  for (const { file, content } of old.phoneFiles) {
    mkdirSync(path.dirname(phone.disk.pathOf(file)), { recursive: true });
    writeFileSync(phone.disk.pathOf(file), content);
  }
  if (!hasSignal) phone.goOffline();
  phone.start();
  await phone.loaded();
}

const allSent = () =>
  waitUntil("only refused work is left", () => phone.queue.length === REFUSED_ITEMS, 90_000);

const namesOf = (things) => [...things.values()].map(({ name }) => name).sort();

function holdersIn({ tools, members, projects }) {
  const nameOf = (id) => (members.get(id) ?? projects.get(id))?.name;
  return Object.fromEntries(tools.map(({ id, holderId }) => [id, nameOf(holderId)]));
}

async function stored(collection) {
  const { docs } = await backend.db.collection(`companies/${old.companyId}/${collection}`).get();
  return docs.map((document) => document.data());
}

describe("a company of the first release", () => {
  test("is migrated with no failure", async () => {
    expect((await upgradeServer()).failed).toBe(0);
  });

  test("is not changed by a second migration", async () => {
    await upgradeServer();

    expect(await migrateCompany(backend.db, old.companyId)).toEqual({ changed: 0, failed: 0 });
  });

  test("still refuses a code that one of its tools has", async () => {
    await upgradeServer();

    const edit = { toolId: "ladder", changes: { serialNumber: "DW-4471" } };

    expect(await outcomeOf(backend.call(old.olga, "editTool", edit))).toBe("code-taken");
  });

  test("can confirm its open request", async () => {
    await upgradeServer();

    await backend.call(old.olga, "confirmTransfer", { transferId: "open_mixer" });

    expect(holdersIn((await phoneOf(old.olga)).view).mixer).toBe("Main Yard");
  });

  test("still honours its waiting invite", async () => {
    await upgradeServer();

    const offer = await backend.call(null, "previewInvite", { code: old.inviteCode });

    expect(offer.companyName).toBe("Acme Builders");
  });
});

describe("a phone of the first release, updated and opened with no signal", () => {
  beforeEach(() => openOldPhone({ hasSignal: false }));

  test("shows every tool", () => {
    expect(phone.view.tools).toHaveLength(TOOL_COUNT);
  });

  test("shows each tool where its unsent transfer puts it", () => {
    expect(holdersIn(phone.view)).toMatchObject(HOLDERS);
  });

  test("shows the amount after its unsent recount and use", () => {
    expect(phone.view.toolById("screws").stock.amount).toBe(11);
  });

  test("shows its unsent repair", () => {
    expect(phone.view.toolById("compressor").status).toBe("in_service");
  });

  test("shows its new project once", () => {
    expect(namesOf(phone.view.projects)).toEqual(PROJECTS);
  });

  test("shows its new tool in its new category", () => {
    const { categories, toolById } = phone.view;

    expect(categories.get(toolById("auger").categoryId).name).toBe("Boring");
  });

  test("shows the open request", () => {
    expect(phone.view.requests).toMatchObject([{ toolId: "mixer" }]);
  });

  test("shows the same after a restart", async () => {
    await phone.restart();
    await phone.loaded();

    expect(holdersIn(phone.view)).toMatchObject(HOLDERS);
    expect(namesOf(phone.view.projects)).toEqual(PROJECTS);
  });

  test("sends its work when signal returns", async () => {
    await upgradeServer();

    await phone.goOnline();
    await allSent();

    expect(holdersIn(phone.view)).toMatchObject(HOLDERS);
  });
});

describe("once an updated phone of the first release has sent its work", () => {
  beforeEach(async () => {
    await upgradeServer();
    await openOldPhone({ hasSignal: true });
    await allSent();
  });

  test("a new phone loads the whole company, with that work in it", async () => {
    const { view } = await phoneOf(old.olga);

    expect(view.tools).toHaveLength(TOOL_COUNT);
    expect(holdersIn(view)).toMatchObject(HOLDERS);
    expect(view.toolById("screws").stock.amount).toBe(11);
    expect(view.toolById("compressor").status).toBe("in_service");
    expect(view.toolById("sander").status).toBe("retired");
    expect(view.categories.get(view.toolById("auger").categoryId).name).toBe("Boring");
  });

  test("it catches up with what the office changed meanwhile", async () => {
    const nameShown = () => phone.view.toolById("laser").name;

    await waitUntil("the laser is renamed", () => nameShown() !== "Laser level");

    expect(nameShown()).toBe("Rotary laser");
  });

  test("each record is applied once", async () => {
    const appliedTo = async (collection) =>
      (await stored(collection))
        .filter(({ state }) => state === "applied")
        .map(({ toolId }) => toolId)
        .sort()
        .join(" ");

    expect(await appliedTo("transfers")).toBe(
      "auger drill drill generator grinder ladder mixer saw",
    );
    expect(await appliedTo("serviceEntries")).toBe("compressor drill laser");
    expect(await appliedTo("notes")).toBe("drill drill");
    expect(await appliedTo("stockChanges")).toBe("screws screws screws screws screws");
  });

  test("its new project is stored once, and both of its transfers name it", async () => {
    const bridges = (await stored("projects")).filter(({ name }) => name === "River Bridge");
    const transfers = await stored("transfers");

    expect(bridges).toHaveLength(1);
    expect(transfers.find(({ toolId }) => toolId === "auger").fromId).toBe(bridges[0].id);
    expect(transfers.find(({ toolId }) => toolId === "generator").toId).toBe(bridges[0].id);
  });

  test("every photo of that work is in the bucket, with its thumbnail", async () => {
    const photos = old.phoneFiles.filter(
      ({ file }) => /outbox\/photos\/.*jpg$/.test(file) && !/refused|twin|draft/.test(file),
    );
    const keyOf = ({ file }) => `companies/${old.companyId}/${old.ana.id}/${path.basename(file)}`;

    const uploaded = await Promise.all(photos.map(keyOf).map(readFromBucket));

    expect(uploaded).toHaveLength(16);
    expect(uploaded).toEqual(photos.map(({ content }) => content));
  });

  test("the feed has every old and new row, and all can be read", async () => {
    const { docs } = await companyData(backend.db, old.companyId).activity.get();

    const counts = {};
    for (const { kind } of docs.map((row) => row.data())) counts[kind] = (counts[kind] ?? 0) + 1;

    expect(counts).toMatchObject({
      tool_added: 11,
      import: 1,
      edited: 4,
      retired: 2,
      restored: 1,
      transfer: 8,
      request: 3,
      declined: 1,
      service: 3,
      note: 2,
      stock: 5,
    });
  });
});
