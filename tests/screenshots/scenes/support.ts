import { loneAdmin, LONG_COMPANY_NAME } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see, type } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { say } from "@/tests/support/chat";
import { makeCompany } from "@/tests/support/company";

async function staffWithALongQuestion() {
  const backend = testBackend();
  const company = await makeCompany(backend, { name: LONG_COMPANY_NAME });
  const name = "Maximiliana Wolfeschlegelsteinhausen ".repeat(3).slice(0, 80);
  const asker = await company.addMember({ id: "long-asker", name });
  await say(backend, asker, `This tag won't scan: ${"0123456789".repeat(9)}`);
  return "support@demo.test";
}

const dana = { as: "dana@demo.test", path: "/support" };
const desk = { as: staffWithALongQuestion };

export const scenes: Scene[] = [
  { name: "empty", as: loneAdmin, path: "/support", steps: see("How can we help?") },
  {
    name: "ask about Pro",
    as: loneAdmin,
    path: "/support?topic=pro",
    steps: see("How can we help?"),
  },
  { name: "chat", ...dana, steps: see("It will.") },
  {
    name: "not sent",
    ...dana,
    steps: inOrder(
      see("It will."),
      loseSignal,
      type("Message", "Good, thank you."),
      press("Send"),
      see("Not sent"),
    ),
  },
  {
    name: "offline",
    ...dana,
    path: "/settings",
    steps: inOrder(see("Guide"), loseSignal, press("Support"), see("Waiting for signal")),
  },
  {
    name: "unread",
    as: "priya@demo.test",
    path: "/settings",
    steps: (page) => page.getByRole("button", { name: "Support 1" }).scrollIntoViewIfNeeded(),
  },
  { name: "desk", ...desk, steps: see("The tag on our generator") },
  { name: "desk thread", ...desk, path: "/support-desk?userId=dana", steps: see("Ray left") },
  {
    name: "desk long names",
    ...desk,
    path: "/support-desk?userId=long-asker",
    steps: see(/ · Maximiliana/),
  },
];
