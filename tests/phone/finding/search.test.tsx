import { fillIn, openAppAs, screen, tap } from "@/tests/phone/support";
import { DRILL, heading, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

const OLD_LASER = {
  name: "Old laser",
  serialNumber: "LZ-900",
  retirement: { reason: "stolen", at: at("07:00") },
};

async function searchFor(query, tools = [DRILL, SAW, OLD_LASER]) {
  const company = await makeCompany(testBackend());
  await company.addTools(tools);
  await openAppAs(company.field);
  await fillIn("Search tools", query);
}

test("a corrected word is shown", async () => {
  await searchFor("hamer");

  expect(await screen.findByText("Searched for “hammer” instead.")).toBeOnTheScreen();
});

test("a retired tool's serial offers the tool", async () => {
  await searchFor("lz-900");

  await tap(/Serial LZ-900 · Retired/);

  expect(await heading("Old laser")).toBeOnTheScreen();
});

test("a retired tool is offered beside a tool whose serial starts with its own", async () => {
  await searchFor("lz-900", [OLD_LASER, { name: "New laser", serialNumber: "LZ-9001" }]);

  expect(await screen.findByText(/Serial LZ-900 · Retired/)).toBeOnTheScreen();
  expect(screen.getByText("New laser")).toBeOnTheScreen();
});

test("a near miss is offered, but can't be selected", async () => {
  await searchFor("DW-4417");

  expect(await screen.findByText(/Serial DW-4471 ·/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Select" })).toBeNull();
});
