import { adminOfLongNames, loneAdmin } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see } from "@/tests/screenshots/steps";

const dana = "dana@demo.test";
const marco = "marco@demo.test";

export const scenes: Scene[] = [
  { name: "admin", as: dana, path: "/settings", steps: see("Field transfers") },
  {
    name: "field",
    as: marco,
    path: "/settings",
    steps: (page) => page.getByText(/^Toolhand \d/).scrollIntoViewIfNeeded(),
  },
  {
    name: "long names offline",
    as: adminOfLongNames,
    path: "/settings",
    steps: inOrder(loseSignal, see("No signal")),
  },
  {
    name: "rename offline",
    as: dana,
    path: "/settings",
    steps: inOrder(
      loseSignal,
      press(/Company name/),
      press("Save"),
      see("This needs a connection"),
    ),
  },
  {
    name: "sign out",
    as: marco,
    path: "/settings",
    steps: inOrder(press("Sign out"), see("Sign out now")),
  },
  { name: "categories", as: dana, path: "/categories", steps: see(/^[1-9] tools/) },
  { name: "categories empty", as: loneAdmin, path: "/categories", steps: see("No categories") },
  {
    name: "categories long names offline",
    as: adminOfLongNames,
    path: "/categories",
    steps: inOrder(
      loseSignal,
      see("No signal"),
      press(/^Merge or delete Concrete/),
      press("Delete"),
      see("Delete category"),
    ),
  },
  { name: "delete account", as: marco, path: "/delete-account", steps: see("You still hold") },
  {
    name: "delete account last admin",
    as: dana,
    path: "/delete-account",
    steps: see("Go to Crew"),
  },
  {
    name: "delete company",
    as: loneAdmin,
    path: "/delete-account",
    steps: inOrder(press("Delete company and account"), see("isn't the company's name")),
  },
  {
    name: "delete account offline",
    as: marco,
    path: "/delete-account",
    steps: inOrder(
      see("You still hold"),
      loseSignal,
      see("No signal"),
      press("Delete my account"),
      see("Delete for good"),
    ),
  },
];
