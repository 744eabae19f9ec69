import { fillIn, openAppAs, screen, tap } from "@/tests/phone/support";
import { DRILL, heading, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

async function saveSawWith(field, code) {
  const company = await makeCompany(testBackend());
  await company.addTools([DRILL, SAW]);
  await openAppAs(company.admin, { at: "tools/saw/edit" });
  await fillIn(field, code);
  await tap("Save changes");
  await heading("Is this a different tool?");
  return company;
}

test.each([
  ["Internal number", "DW-4471"],
  ["Serial number", "(01)00712345000125(21)DW-4471"],
  ["Serial number", "DW 4471"],
])("saving %s %s first shows the tool that Scan would confuse it with", async (field, code) => {
  const company = await saveSawWith(field, code);

  expect(await screen.findByText(/Serial DW-4471 ·/)).toBeOnTheScreen();
  expect((await company.readTool("saw")).revision).toBe(1);
});

test("a code that Scan would confuse can be saved anyway", async () => {
  const company = await saveSawWith("Internal number", "DW-4471");

  await tap("Save anyway");

  await screen.findByText("Changes saved");
  expect((await company.readTool("saw")).internalNumber).toBe("DW-4471");
});
