import type { Scene } from "@/tests/screenshots/scene";

export const scenes: Scene[] = [
  {
    name: "list",
    steps: (page) => page.getByText("Support staff").scrollIntoViewIfNeeded(),
  },
  { name: "admin", as: "dana@demo.test" },
  { name: "field crew", as: "marco@demo.test" },
];
