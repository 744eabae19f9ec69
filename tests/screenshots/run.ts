import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";

import { startDemoStack } from "@/dev/demo-stack";
import { stackAt } from "@/dev/stack/addresses";
import { pointEnvironmentAt } from "@/dev/stack/environment";
import { scratchPath } from "@/dev/stack/paths";
import { firstPortFor, LOOPBACK } from "@/dev/stack/ports";
import {
  DEFAULT_LOCALE,
  isLanguage,
  LANGUAGE_CODES,
  LANGUAGES,
  tagOf,
} from "@/domain/language/locale";
import { launchOptions } from "@/tests/browser/support/chromium";
import { exportWebApp } from "@/tests/browser/support/web-export";
import { serveWebApp } from "@/tests/browser/support/web-server";

import { writeContactSheet } from "./contact-sheet";
import { Photographer } from "./photographer";
import { findFeatures, VIEWPORTS, type Scene, type Viewport } from "./scene";
import { findByEnglishNames } from "./translated-names";

const { values: options, positionals: patterns } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: "string", multiple: true },
    scale: { type: "string", default: "1" },
    language: { type: "string", default: "en" },
    "large-text": { type: "boolean", default: false },
  },
});

async function main() {
  const { language } = options;
  if (!isLanguage(language)) throw new Error(`The languages are ${LANGUAGE_CODES.join(", ")}.`);
  // Scene files may make a backend as they load, which is before the stack is up.
  pointEnvironmentAt(stackAt(LOOPBACK, firstPortFor("screenshots")));
  const features = findFeatures(new RegExp(patterns.join("|"), "i"));
  const viewports = VIEWPORTS.filter(({ width }) => options.width?.includes(`${width}`) ?? true);
  if (features.length === 0) throw new Error(`No scene matches "${patterns.join(" ")}".`);
  if (viewports.length === 0) {
    throw new Error(`The widths are ${VIEWPORTS.map(({ width }) => width).join(", ")}.`);
  }

  const [stack, webApp] = await Promise.all([
    startDemoStack("screenshots"),
    exportWebApp("screenshots"),
  ]);
  await serveWebApp(webApp);
  const browser = await chromium.launch(launchOptions());
  if (language !== "en") {
    const page = await browser.newPage();
    findByEnglishNames(page, LANGUAGES[language].catalog);
    await page.close();
  }
  const photographer = new Photographer(browser, {
    scale: Number(options.scale),
    locale: tagOf({ ...DEFAULT_LOCALE, language }),
    hasLargeText: options["large-text"],
  });

  const sheets = features.flatMap(({ feature, scenes }) =>
    viewports.map((viewport) => () => captureFeature(photographer, feature, scenes, viewport)),
  );
  await twoAtATime(sheets);
  await Promise.all([browser.close(), stack.stop()]);
}

async function twoAtATime(jobs: (() => Promise<void>)[]) {
  const waiting = jobs.values();
  async function work() {
    for (const job of waiting) await job();
  }
  await Promise.all([work(), work()]);
}

async function captureFeature(
  photographer: Photographer,
  feature: string,
  scenes: Scene[],
  viewport: Viewport,
) {
  const files: string[] = [];
  for (const scene of scenes.filter(({ widths }) => widths?.includes(viewport.width) ?? true)) {
    const name = `${feature}/${scene.name.replace(/\W+/g, "-")}-${viewport.width}`;
    const file = scratchPath("screenshots", `${name}.png`);
    try {
      const { problems, cutOff } = await photographer.capture(scene, viewport, file);
      report(name, problems);
      for (const text of cutOff) console.log(`    Cut off: ${text}`);
      files.push(file);
    } catch (error) {
      report(name, [String(error)]);
    }
  }
  if (files.length === 0) return;

  const sheet = scratchPath("screenshots", `${feature}-${viewport.width}.png`);
  await writeContactSheet(sheet, files, viewport);
  console.log(`Contact sheet: ${sheet}`);
}

function report(name: string, problems: string[]) {
  console.log(`${problems.length === 0 ? "✓" : "✗"} ${name}`);
  for (const problem of problems) {
    console.log(problem.replace(/^/gm, "    "));
    process.exitCode = 1;
  }
}

main().then(() => process.exit());
