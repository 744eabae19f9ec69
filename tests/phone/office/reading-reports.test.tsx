import { disk, network, openAppAs, screen, tap, waitFor } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";
import { shareSheet } from "@/tests/phone/support/native/share-sheet";

test("a selection leads to its loss report, which is shared as a PDF", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.admin, { at: "inventory" });
  await tap("Select");
  await tap("Hammer drill");
  await tap("More actions");
  await tap("Loss report");

  await tap("Save PDF");

  await waitFor(() =>
    expect(shareSheet.files).toMatchObject([
      { mimeType: "application/pdf", text: expect.stringMatching(/^%PDF-/) },
    ]),
  );
});

test("a person's page leads to their sheet, which is shared as a CSV", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.admin, { at: `crew/${company.field.id}` });
  await tap("Sheet to sign");

  await tap("Save CSV");

  await waitFor(() =>
    expect(shareSheet.files).toMatchObject([
      {
        name: expect.stringContaining("who-has-what-ana-reyes"),
        text: expect.stringContaining("Hammer drill"),
      },
    ]),
  );
});

test("signing out deletes the reports that were shared", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.admin, { at: `crew/${company.field.id}` });
  await tap("Sheet to sign");
  await tap("Save CSV");
  await waitFor(() => expect(disk.cache()).toHaveLength(1));

  await tap("Back");
  await tap("Back");
  await tap("Settings");
  await tap("Sign out");
  await tap("Sign out now");

  await waitFor(() => expect(disk.cache()).toEqual([]));
});

test("a report that fails to load again is not left showing its old rows", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.admin, { at: `crew/${company.field.id}` });
  await tap("Sheet to sign");
  await tap(/Hammer drill/);
  network.link.answerWith(500, "functions");

  await tap("Back");

  expect(await screen.findByText("The report didn't load")).toBeOnTheScreen();
});
