import { chromium } from "@playwright/test";

import { stackAt } from "@/dev/stack/addresses";
import { pointEnvironmentAt } from "@/dev/stack/environment";
import { firstPortFor, LOOPBACK } from "@/dev/stack/ports";

import { launchOptions } from "./browser/support/chromium";
import { watchForFaults } from "./browser/support/faults";
import { serveWebApp } from "./browser/support/web-server";

/** Fails unless the released site in this folder reaches sign-in with nothing but its own files. */
async function checkWebBuild(folder: string) {
  const addresses = stackAt(LOOPBACK, firstPortFor("measure"));
  pointEnvironmentAt(addresses);
  const server = await serveWebApp(folder);
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  const faults = watchForFaults(page);
  await page.route(
    ({ hostname }) => hostname !== LOOPBACK,
    (route) => route.abort(),
  );

  await page.goto(`${addresses.url("app")}/tools/any`);
  await page
    .getByRole("button", { name: "Email me a code" })
    .waitFor()
    .catch(() => faults.push("Sign-in never showed."));
  await Promise.all([browser.close(), server.stop()]);

  if (faults.length > 0) throw new Error(`${folder}:\n${faults.join("\n")}`);
  console.log(`${folder}: shows sign-in, and asks no other host for anything`);
}

checkWebBuild(process.argv[2]);
