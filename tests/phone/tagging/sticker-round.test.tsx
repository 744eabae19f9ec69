import { network, openAppAs, scanner, screen, tap, waitFor } from "@/tests/phone/support";
import { DRILL, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

async function startRoundOffline() {
  const company = await makeCompany(testBackend());
  await company.addTools([DRILL, SAW]);
  await openAppAs(company.field);
  await screen.findByText(DRILL.name);
  network.goOffline();
  await tap("No photo", "checkbox");
  await tap(/Tag and photograph/);
  return company;
}

test("a member gives a tool a blank label and a photo with no signal", async () => {
  const company = await startRoundOffline();

  await scanner.see("https://toolhand.example/tags/TH-00042");
  await tap(/Hammer drill/);
  await tap("Shutter");
  await screen.findByText("Done: Hammer drill. Scan the next sticker.");
  network.goOnline();

  await waitFor(async () =>
    expect(await company.readTool("drill")).toMatchObject({
      tagCode: "TH-00042",
      photoKeys: [expect.any(String)],
    }),
  );
});

test("a sticker that is already a tool's goes straight to its photo", async () => {
  await startRoundOffline();

  await scanner.see(SAW.tagCode);
  await tap("Shutter");

  expect(await screen.findByText("1 with no tag · 1 with no photo")).toBeOnTheScreen();
});

test("the next sticker is read after a photo", async () => {
  await startRoundOffline();
  await scanner.see(SAW.tagCode);
  await tap("Shutter");
  await waitFor(() => expect(screen.queryAllByText("Photograph the whole tool").length).toBe(0));

  await scanner.see("QR-0099");

  expect(await screen.findByText("Which tool is it on?")).toBeOnTheScreen();
});
