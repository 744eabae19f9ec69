import { spawnSync } from "node:child_process";

const preview = (file) =>
  spawnSync("npm", ["run", "-s", "import:preview", "--", file], { encoding: "utf8" });

test("the command prints a file's tools and errors as JSON", () => {
  const { tools, errors } = JSON.parse(preview("dev/demo/tool-list.csv").stdout);

  expect({ first: tools[0].serialNumber, skipped: errors.map(({ row }) => row) }).toEqual({
    first: "MK-77120",
    skipped: [7, 9],
  });
});

test("the command exits 1 with the reason when a file is refused", () => {
  expect(preview("assets/icon.png")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("not a CSV"),
  });
});
