import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Page } from "@playwright/test";

export const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];

export type Viewport = (typeof VIEWPORTS)[number];

/** Who is signed in: an address, or a function that arranges a company and returns one. */
export type SceneUser = string | (() => Promise<string>);

export interface Scene {
  name: string;
  /** Without it, nobody is signed in. */
  as?: SceneUser;
  /** Where the app is opened. */
  path?: string;
  /** Without it, the scene is captured at every width. */
  widths?: number[];
  /** Runs before the app opens: for permissions, blocked requests and the clock. */
  prepare?(page: Page): Promise<unknown>;
  /** Brings the app to the state to capture, and waits for something that shows it is there. */
  steps?(page: Page): Promise<unknown>;
}

/** For a scene whose steps work only once in a company: it gets a new user at each width. */
export function withNewUserEachTime(newUser: () => Promise<string>, scene: Scene): Scene[] {
  return VIEWPORTS.map(({ width }) => ({ ...scene, widths: [width], as: () => newUser() }));
}

const SCENES_FOLDER = path.join(__dirname, "scenes");
const load = createRequire(__filename);

/** Each file in scenes/ exports one feature's `scenes`. The pattern is tried on "feature/name". */
export function findFeatures(pattern: RegExp) {
  return readdirSync(SCENES_FOLDER)
    .map((file) => {
      const feature = path.parse(file).name;
      const scenes = scenesIn(file).filter(({ name }) => pattern.test(`${feature}/${name}`));
      return { feature, scenes };
    })
    .filter(({ scenes }) => scenes.length > 0);
}

function scenesIn(file: string): Scene[] {
  try {
    return load(path.join(SCENES_FOLDER, file)).scenes;
  } catch (error) {
    console.log(`✗ ${file} could not be loaded: ${error}`);
    process.exitCode = 1;
    return [];
  }
}
