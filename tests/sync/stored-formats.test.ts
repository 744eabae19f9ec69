import { cpSync, readFileSync } from "node:fs";
import path from "node:path";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { unfinishedDrafts } from "@/sync/drafts/draft-keeper";

import { newPhone } from "./support";

// Both are worked out now, and no longer kept.
const withoutDerived = (key, value) =>
  ["sentAt", "activeToolCount"].includes(key) ? undefined : value;

// A phone can be updated with unsent work on it. So a fixture is never edited: a new one is added.
describe.each(["version-1"])("a phone with the files of %s", (fixture) => {
  const folder = path.join(__dirname, "fixtures", fixture);
  const stored = (file, root = folder) =>
    JSON.parse(readFileSync(path.join(root, "users/ana/acme", file), "utf8"), withoutDerived).value;
  let phone;

  beforeEach(async () => {
    phone = await newPhone({ id: "ana" });
    phone.link.hang();
    cpSync(folder, phone.disk.documents, { recursive: true });
    phone.start();
    await phone.loaded();
  });

  test("opens as its last user", () => {
    expect(phone.session.store.getState().user).toMatchObject({ email: "ana@example.com" });
  });

  test("has every queued item, and those of a save that was cut short", () => {
    const [{ tool }, ...records] = ["1-new-tool", "2-transfer", "3-repair", "4-note"].map((id) =>
      stored(`outbox/queue/${id}.json`),
    );
    const { category, holder, ...details } = tool;
    const [categoryItem, projectItem] = phone.queue;

    expect(phone.queue).toMatchObject([
      { category: { name: category.name } },
      { project: { name: holder.name } },
      { tool: { ...details, categoryId: categoryItem.id, holder: { id: projectItem.id } } },
      ...records,
      ...stored("outbox/saving/5-stock.json"),
    ]);
  });

  test("has its photos, and knows which are uploaded", async () => {
    const { photos } = phone.workspace.outbox;
    const [key] = stored("outbox/queue/2-transfer.json").record.photoKeys;

    expect(await photos.uriOf(key)).not.toBeNull();
    expect([photos.isUploaded(thumbnailKeyOf(key)), photos.isUploaded(key)]).toEqual([true, false]);
  });

  test("has its draft", async () => {
    const { outbox, view } = phone.workspace;

    expect(await unfinishedDrafts(outbox, view.getState())).toMatchObject([
      stored("outbox/drafts/form.json"),
    ]);
  });

  test("has its recent destinations", async () => {
    expect(await phone.workspace.preferences.readRecentDestinations()).toEqual(
      stored("outbox/recent-destinations.json"),
    );
  });

  test("has its mirror", () => {
    const { members, projects, categories, requests, ...mirror } =
      phone.workspace.mirror.getState();
    const { parts, cursor, ...index } = stored("mirror/index.json");

    expect({
      ...mirror,
      members: [...members.values()],
      projects: [...projects.values()],
      categories: [...categories.values()],
      requests: [...requests.values()],
    }).toMatchObject({ ...index, tools: stored(`mirror/tools/${parts[0]}`) });
  });

  test("has its kept thumbnails", async () => {
    const [cover] = phone.view.toolById("drill").photoKeys;

    expect(await phone.workspace.thumbnails.uriOf(thumbnailKeyOf(cover))).not.toBeNull();
  });

  test("has its kept histories", async () => {
    const history = await phone.openHistory({ id: "drill" });

    expect(history).toMatchObject(stored("mirror/histories/drill.json"));
    expect(stored("mirror/histories.json", phone.disk.documents)).toEqual(["drill", "screws"]);
  });
});
