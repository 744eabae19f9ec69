import { randomBytes, randomUUID } from "node:crypto";

import { openLink, type Link } from "@/tests/support/link";
import { stack } from "@/tests/support/stack";

let link: Link;
let url: string;

beforeEach(async () => {
  link = await openLink();
  url = `${stack.url("bucket")}/toolhand/${randomUUID()}`;
});

afterEach(() => link.close());

const upload = (body: BodyInit = "photo", signal?: AbortSignal) =>
  fetch(link.reroute(url), { method: "PUT", body, signal });

const isStored = async () => (await fetch(url)).ok;

test("a cut link fails a request", async () => {
  link.cut();

  await expect(upload()).rejects.toThrow("fetch failed");
});

test("a restored link carries requests again", async () => {
  link.cut();
  link.restore();

  expect((await upload()).status).toBe(200);
});

test("cutting one service leaves the others working", async () => {
  link.cut("firestore");

  expect((await upload()).status).toBe(200);
});

test("a hanging link never answers", async () => {
  link.hang();

  await expect(upload("photo", AbortSignal.timeout(300))).rejects.toThrow("timeout");
});

test("a request that hung goes through when the link is restored", async () => {
  link.hang();
  const reply = upload();

  setTimeout(() => link.restore(), 100);

  expect((await reply).status).toBe(200);
});

test("a write whose reply is dropped fails for the sender but is stored", async () => {
  link.dropReplies().then(() => link.restore());

  await expect(upload()).rejects.toThrow("fetch failed");
  expect(await isStored()).toBe(true);
});

test("replies get through until the named request is sent", async () => {
  link.dropReplies({ after: "second photo" });

  expect((await upload("first photo")).status).toBe(200);
});

test("a request that the link answers itself never reaches the service", async () => {
  link.answerWith(500, "bucket");

  expect((await upload(randomBytes(400_000))).status).toBe(500);
  expect(await isStored()).toBe(false);
});

test("a throttled link delivers every byte in order", async () => {
  const photo = randomBytes(50_000).toString("hex");
  link.throttle({ kbitPerSecond: 8000, roundTripMs: 20 });

  await upload(photo);

  expect(await (await fetch(link.reroute(url))).text()).toBe(photo);
});
