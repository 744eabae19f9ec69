import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";

const ADMIN = "dana@demo.test";
const CREW = "marco@demo.test";

const scene = (name, as, path, ...steps): Scene => ({ name, as, path, steps: inOrder(...steps) });
const tick = (name) => (page) => page.getByRole("checkbox", { name, exact: true }).click();
const reach = (text) => (page) =>
  page
    .getByText(text)
    .first()
    .evaluate((node) => node.scrollIntoView({ block: "center" }));

export const scenes: Scene[] = [
  scene("crew's rows", CREW, "/to-do", reach("3 days late")),
  scene("office's rows", ADMIN, "/to-do", reach("Rental due at")),
  scene("inspect several", CREW, "/inspect/ladder,ladder-2", press("Fail", "radio")),
  scene(
    "remarks",
    CREW,
    "/inspect/ladder,ladder-2",
    press("Fail", "radio"),
    press(/Add photo or comment/),
    see("Leave this tool out"),
  ),
  scene("back by", CREW, "/transfer/level", tick("Tomorrow")),
  scene("overdue calibration", CREW, "/tools/level", see("3 days late")),
  scene("rented", ADMIN, "/tools/generator-2", see("Rented from")),
  scene("change rental", ADMIN, "/tools/generator-2", press("Extend"), tick("Date")),
  scene("extend loan", ADMIN, "/tools/shop-vacuum", press("Extend"), tick("Tomorrow")),
  scene("categories", ADMIN, "/categories", see("Every 2 weeks")),
  scene(
    "category's schedule",
    ADMIN,
    "/categories",
    press("Schedule for Ladders"),
    see("Not scheduled"),
  ),
  scene(
    "tool's schedule",
    ADMIN,
    "/tools/level",
    press("More"),
    press("Service schedule"),
    press(/Next due/),
    see("Fixed next date"),
  ),
];
