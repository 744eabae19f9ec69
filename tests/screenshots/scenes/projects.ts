import { adminOfLongNames, loneAdmin } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see, type } from "@/tests/screenshots/steps";

const dana = "dana@demo.test";
const saveAs = (name: string) => inOrder(type("Name", name), press("Save project"));

export const scenes: Scene[] = [
  { name: "tab", as: dana, path: "/projects", steps: see("Harbor Clinic") },
  { name: "tab empty", as: loneAdmin, path: "/projects", steps: see("No projects yet") },
  {
    name: "tab offline",
    as: "marco@demo.test",
    path: "/projects",
    steps: inOrder(press("Archived", "tab"), see("1 tool"), loseSignal, see("No signal")),
  },
  { name: "tab long names", as: adminOfLongNames, path: "/projects", steps: see("1 tool") },
  { name: "project", as: dana, path: "/projects/harbor-clinic", steps: see("Select") },
  { name: "vehicle", as: dana, path: "/projects/truck-4", steps: see("Select") },
  { name: "history", as: "marco@demo.test", path: "/history/harbor-clinic", steps: see("Came") },
  {
    name: "history empty",
    as: adminOfLongNames,
    path: "/history/long",
    steps: see("No transfers yet"),
  },
  { name: "tool at a place", as: dana, path: "/tools/work-light", steps: see("Logged by") },
  { name: "archived", as: dana, path: "/projects/lakeside-school", steps: see("Transfer 1 tool") },
  { name: "long names", as: adminOfLongNames, path: "/projects/long-job", steps: see("1 tool") },
  {
    name: "archive",
    as: dana,
    path: "/projects/harbor-clinic",
    steps: inOrder(press("Archive"), see("It still holds")),
  },
  {
    name: "merge",
    as: dana,
    path: "/projects/harbor-clinic",
    steps: inOrder(press("Merge"), see("The one to keep")),
  },
  {
    name: "form edit",
    as: adminOfLongNames,
    path: "/projects/long-job",
    steps: inOrder(press("Edit"), see("Edit project")),
  },
  {
    name: "form name taken",
    as: dana,
    path: "/projects",
    steps: inOrder(
      see("Harbor Clinic"),
      press("New project"),
      saveAs("mill street"),
      see("already called"),
    ),
  },
  {
    name: "form offline",
    as: dana,
    path: "/project-form",
    steps: inOrder(loseSignal, saveAs("Elm Court"), see("Project added")),
  },
];
