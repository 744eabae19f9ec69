import { loneAdmin } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

async function halfwayAdmin() {
  const company = await makeCompany(testBackend());
  await company.addTools([{ name: "Hammer drill" }, { name: "Circular saw" }]);
  return company.admin.email;
}

export const scenes: Scene[] = [
  { name: "new company", as: loneAdmin, path: "/inventory", steps: see("0 of 4 done") },
  { name: "halfway", as: halfwayAdmin, path: "/inventory", steps: see("2 of 4 done") },
  { name: "guide", as: halfwayAdmin, path: "/guide", steps: see("First steps") },
  {
    name: "office lessons",
    as: "dana@demo.test",
    path: "/guide",
    steps: (page) => page.getByText("Ask support").scrollIntoViewIfNeeded(),
  },
  {
    name: "field guide offline",
    as: "priya@demo.test",
    path: "/settings",
    steps: inOrder(see("Guide"), loseSignal, press("Guide"), see("Hand it over")),
  },
];
