import type { Page } from "@playwright/test";

import { FRAME } from "@/tests/support/barcode";

/** Gives the page a camera whose picture a scene can change. Chromium's own is set at launch. */
export async function installDrawnCamera(page: Page) {
  await page.context().grantPermissions(["camera"]);
  await page.addInitScript(`
    const canvas = Object.assign(document.createElement("canvas"), ${JSON.stringify(FRAME)});
    window.cameraPicture = new Image();
    setInterval(() => canvas.getContext("2d").drawImage(cameraPicture, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  `);
}

export function showToCamera(page: Page, png: Buffer) {
  return page.evaluate(`cameraPicture.src = "data:image/png;base64,${png.toString("base64")}"`);
}

/** Chromium is launched to grant the camera to every page. */
export function refuseCamera(page: Page) {
  return page.addInitScript(`
    navigator.permissions.query = async () => ({ state: "denied" });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", "NotAllowedError"));
  `);
}
