import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see } from "@/tests/screenshots/steps";

const as = "dana@demo.test";

export const scenes: Scene[] = [
  { name: "one tool", as, path: "/correct-holder/circular-saw", steps: see("Save correction") },
  {
    name: "several incomplete",
    as,
    path: "/correct-holder/circular-saw,compressor,generator,old-grinder",
    steps: inOrder(press("Save correction"), see("Say why.")),
  },
  {
    name: "in history",
    as,
    path: "/tools/plate-compactor-2",
    steps: (page) => page.getByText("It was not a hand-over").scrollIntoViewIfNeeded(),
  },
];
