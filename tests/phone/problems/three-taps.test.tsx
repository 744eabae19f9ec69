import {
  gps,
  network,
  openAppAs,
  scanner,
  screen,
  setPhoneLocale,
  tap,
} from "@/tests/phone/support";
import { aJobSite, outboxFiles } from "@/tests/phone/support/hand-over";
import { SAW } from "@/tests/phone/support/scan";
import { aBrokenTool } from "@/tests/support/problem-builders";

async function scanSawOffline(site, fields = {}, scanLabel = "Scan") {
  await site.company.addTool({ ...SAW, ...fields });
  await openAppAs(site.company.field);
  await screen.findByText("Circular saw");
  network.goOffline();
  await tap(scanLabel);
  await scanner.see("QR-0012");
}

async function transfersOnceSynced(site, savedMessage) {
  await screen.findByText(savedMessage);
  network.goOnline();
  return site.judgedTransfers();
}

test("Scan, Take it and the shutter make a transfer with its photo and place", async () => {
  gps.isAt({ latitude: 47.6, longitude: -122.3 });
  const site = await aJobSite();
  await scanSawOffline(site);

  await tap("Take it");
  await tap("Shutter");

  expect(await transfersOnceSynced(site, "Transfer saved")).toMatchObject([
    { state: "applied", toId: site.company.field.id, photoKeys: [expect.any(String)], lat: 47.6 },
  ]);
});

test("a tool is taken in Spanish", async () => {
  setPhoneLocale("es", "MX");
  await scanSawOffline(await aJobSite(), {}, "Escanear");

  await tap("Tomar");
  await tap("Tomar foto");

  expect(await screen.findByRole("button", { name: "Devolver" })).toBeOnTheScreen();
});

test("Return sends a tool that you hold to the yard", async () => {
  const site = await aJobSite();
  const yard = await site.company.addProject({ name: "Main Yard", kind: "yard" });
  await scanSawOffline(site, { holderType: "member", holderId: site.company.field.id });

  await tap("Return");
  await tap("Shutter");

  expect(await transfersOnceSynced(site, "Transfer saved")).toMatchObject([{ toId: yard.id }]);
});

describe("when field transfers are off", () => {
  async function askToTakeSaw() {
    const site = await aJobSite({ fieldTransfersEnabled: false });
    await scanSawOffline(site);
    await tap("Take it");
    await tap("Shutter");
    return site;
  }

  test("the shutter saves a request", async () => {
    const site = await askToTakeSaw();

    expect(await transfersOnceSynced(site, /^Request saved/)).toMatchObject([{ state: "pending" }]);
  });

  test("a tool that you have asked for offers Return, not a second request", async () => {
    await askToTakeSaw();

    expect(await screen.findByRole("button", { name: "Return" })).toBeOnTheScreen();
  });
});

test("the camera warns of a broken tool before the shutter", async () => {
  await scanSawOffline(await aJobSite(), { condition: aBrokenTool().condition });
  await screen.findByText("Broken. Don't use it.");
  const countMarks = () => screen.queryAllByText("Broken", { includeHiddenElements: true }).length;
  const marksBefore = countMarks();

  await tap("Take it");

  await screen.findByText("Photograph its condition to take it");
  expect(countMarks()).toBe(marksBefore + 1);
});

test("closing the camera saves nothing", async () => {
  await scanSawOffline(await aJobSite());
  await tap("Take it");

  await tap("Close camera");

  await screen.findByRole("button", { name: "Take it" });
  expect(outboxFiles("queue")).toEqual([]);
});
