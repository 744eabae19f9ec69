import { testBackend } from "@/tests/support/backend";
import { makeCompany, photoBy } from "@/tests/support/company";
import { stack } from "@/tests/support/stack";

import { expect, signIn, test } from "./support";

async function openViewer(openAppAs) {
  const company = await makeCompany(testBackend());
  await company.addTool({
    id: "drill",
    photoKeys: [photoBy(company.admin), photoBy(company.admin)],
  });
  const page = await openAppAs(company.admin, { path: "/tools/drill" });
  await page.getByRole("button", { name: "Tool photo 1" }).click();
  const photo = page.getByRole("img", { name: "photo 1 of 2" });
  await expect(photo).toBeVisible();
  return { page, photo };
}

async function dragLeft(page) {
  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 10 });
  await page.mouse.up();
}

test("a click opens a photo that fails to load while the button is down", async ({ openApp }) => {
  const company = await makeCompany(testBackend());
  await company.addTool({ id: "drill", photoKeys: [photoBy(company.admin)] });
  const page = await openApp({ path: "/tools/drill" });
  let letPhotosFail;
  const mayFail = new Promise((resolve) => (letPhotosFail = resolve));
  await page.route(`${stack.url("bucket")}/**`, (route) => mayFail.then(() => route.continue()));
  await signIn(page, company.admin.email);
  const tile = page.getByRole("button", { name: "Tool photo 1" });
  await expect(tile.locator("img")).toHaveCount(2);

  await tile.hover();
  await page.mouse.down();
  letPhotosFail();
  await expect(tile.locator("img")).toHaveCount(0);
  await page.mouse.up();

  await expect(page.getByRole("button", { name: "Close photo" })).toBeVisible();
});

test("a drag turns the page of a whole photo", async ({ openAppAs }) => {
  const { page } = await openViewer(openAppAs);

  await dragLeft(page);

  await expect(page.getByRole("img", { name: "photo 2 of 2" })).toBeInViewport({ ratio: 0.99 });
});

test("a double tap zooms in, and a drag then moves the photo", async ({ openAppAs }) => {
  const { page, photo } = await openViewer(openAppAs);

  await page.mouse.dblclick(195, 300);
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(3 * 390);
  await dragLeft(page);

  await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(-550);
});

test("spreading two fingers zooms in", async ({ openAppAs }) => {
  const { page, photo } = await openViewer(openAppAs);
  const screen = await page.context().newCDPSession(page);
  const fingers = (spread) => [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 300 }));

  await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(30) });
  for (let spread = 40; spread <= 160; spread += 10) {
    await screen.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: fingers(spread),
    });
  }
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect(page.getByRole("button", { name: "Zoom out" })).toBeEnabled();
  expect((await photo.boundingBox()).width).toBeGreaterThan(2 * 390);
});
