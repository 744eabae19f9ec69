import { readFileSync } from "node:fs";

import { readSettings, SECRET_NAMES } from "@/functions/settings";

const plainNames = readFileSync("functions/.env.example", "utf8").match(/^\w+(?==)/gm);
const NAMES = [...plainNames, ...SECRET_NAMES];
const complete = Object.fromEntries(NAMES.map((name) => [name, "set"]));

test("the example file and the secrets are all that the server needs", () => {
  expect(() => readSettings(complete)).not.toThrow();
});

test.each(NAMES)("start-up without %s stops and names it", (name) => {
  expect(() => readSettings({ ...complete, [name]: "" })).toThrow(name);
});

test("a slash after the web address does not end up in links", () => {
  const { server } = readSettings({ ...complete, WEB_URL: "https://tools.example.com/" });

  expect(server.webUrl).toBe("https://tools.example.com");
});
