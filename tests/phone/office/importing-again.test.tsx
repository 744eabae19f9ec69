import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { importFile } from "@/tests/support/importing";
import { openAppAs, screen, tap } from "@/tests/phone/support";

const backend = testBackend();

test("an import can be undone later, from the Import page", async () => {
  const company = await makeCompany(backend);
  await importFile(backend, company, "Name\nRake\nShovel");
  await openAppAs(company.admin, { at: "import" });

  await tap("Undo");
  await tap("Undo the import");

  expect(await screen.findByText("2 tools were removed.")).toBeOnTheScreen();
});
