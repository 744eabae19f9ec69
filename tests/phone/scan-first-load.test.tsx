import * as mirrorService from "@/services/mirror.service";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { beginOpeningAs, scanner, screen } from "./support";
import { heading, SAW } from "./support/scan";

const { fetchPage } = mirrorService;
let letToolsLoad: () => void;

function holdBackTools() {
  const mayLoad = new Promise<void>((resolve) => (letToolsLoad = resolve));
  jest.spyOn(mirrorService, "fetchPage").mockImplementation(async (collection, page) => {
    if (collection.name === "tools") await mayLoad;
    return fetchPage(collection, page);
  });
}

beforeEach(async () => {
  holdBackTools();
  const company = await makeCompany(testBackend());
  await company.addTool(SAW);
  await beginOpeningAs(company.field, { at: "scan" });
  await scanner.see("QR-0012");
  await heading("Still loading your tools");
});

test("during the first load, a code that is not found is not offered as a new tool", () => {
  expect(screen.queryAllByText("Add as new tool").length).toBe(0);
});

test("the scanned tool shows as soon as it has loaded", async () => {
  letToolsLoad();

  expect(await heading("1 tool has this code")).toBeOnTheScreen();
});
