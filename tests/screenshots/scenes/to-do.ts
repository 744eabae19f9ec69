import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const dana = "dana@demo.test";
const marco = "marco@demo.test";
const path = "/to-do";

const scrollTo = (text: string) => (page) =>
  page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());

export const scenes: Scene[] = [
  { name: "crew", as: marco, path, steps: see("3 tools from Priya Nair") },
  { name: "crew's problems", as: marco, path, steps: scrollTo("Your requests") },
  {
    name: "not quite",
    as: marco,
    path,
    steps: inOrder(press("Not quite"), press("Never got it", "tab")),
  },
  { name: "office", as: dana, path, steps: see("says they never got it") },
  { name: "office, further down", as: dana, path, steps: scrollTo("transfer request") },
  {
    name: "dispute",
    as: dana,
    path,
    steps: inOrder(press("See photo"), see("Priya Nair → Marco")),
  },
  { name: "disputed tool", as: marco, path: "/tools/reciprocating-saw-3", steps: see("I have it") },
  {
    name: "empty",
    as: async () => (await makeCompany(testBackend())).field.email,
    path,
    steps: see("All caught up"),
  },
];
