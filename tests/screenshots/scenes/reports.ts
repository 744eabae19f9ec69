import type { Scene } from "@/tests/screenshots/scene";
import { see } from "@/tests/screenshots/steps";

const as = "dana@demo.test";

const report = (name: string, query: string): Scene => ({
  name,
  as,
  path: `/reports?report=${query}`,
  steps: see("Save PDF"),
});

export const scenes: Scene[] = [
  {
    name: "start",
    as,
    path: "/reports",
    steps: (page) => page.getByText(/^\$\d/).first().waitFor(),
  },
  report("sheet", "holders&holder=marco"),
  report("jobs", "jobs&period=last-month"),
  report("service", "service&by=category&period=last-month"),
  report("inspections", "inspections"),
  report("loss", "loss"),
  {
    name: "empty",
    as,
    path: "/reports?report=service&from=2001-01-01&to=2001-01-31",
    steps: see("Nothing to report"),
  },
  {
    name: "failed",
    as,
    path: "/reports?report=jobs",
    prepare: (page) =>
      page.route("**/api*", (route) =>
        route.request().postData()?.includes("readReport")
          ? route.fulfill({ status: 500 })
          : route.continue(),
      ),
    steps: see("Try again"),
  },
];
