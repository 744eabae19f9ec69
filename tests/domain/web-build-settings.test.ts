import { spawnSync } from "node:child_process";

test("the web build stops at a missing setting, and names it", () => {
  const { status, stderr } = spawnSync("npm", ["run", "-s", "build:web"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_PUBLIC_FIREBASE_API_KEY: "" },
  });

  expect(stderr).toContain("EXPO_PUBLIC_FIREBASE_API_KEY is missing");
  expect(status).toBe(1);
});
