import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, press, see, type } from "@/tests/screenshots/steps";

const as = "dana@demo.test";
const path = "/labels";

export const scenes: Scene[] = [
  { name: "choices", as, path, steps: see("Blank labels") },
  {
    name: "blank",
    as,
    path,
    steps: inOrder(press(/^Blank labels/), type("Start at label", "8"), see("Make the PDF")),
  },
  {
    name: "one-tool",
    as,
    path: "/tools/generator",
    steps: inOrder(
      press("More"),
      press("Print label"),
      press(/^Avery 5195/, "radio"),
      see("Make the PDF"),
    ),
  },
  { name: "unused", as, path: "/tags/TH-00042", steps: see("No tool has this code") },
];
