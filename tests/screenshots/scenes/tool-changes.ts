import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";

const as = "dana@demo.test";
const path = "/inventory";
const openMenu = inOrder(press("Select"), press("Select all shown"), press("More actions"));

export const scenes: Scene[] = [
  { name: "menu", as, path, steps: inOrder(openMenu, see("Retire")) },
  {
    name: "category",
    as,
    path,
    steps: inOrder(openMenu, press("Set category, brand or model"), see("Leave it empty")),
  },
  {
    name: "stolen",
    as,
    path,
    steps: inOrder(
      openMenu,
      press("Retire"),
      (page) => page.getByRole("radio", { name: "Stolen" }).click(),
      see("Case number (optional)"),
    ),
  },
  {
    name: "cost",
    as,
    path: "/tools/generator",
    steps: inOrder(press("More"), press("Cost and purchase"), see("Supplier")),
  },
];
