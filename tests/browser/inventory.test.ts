import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { testBackend, times } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";

import { choosePhoto, DESKTOP, expect, signIn, test } from "./support";

const backend = testBackend();

async function aCompanyWith(tools) {
  const company = await makeCompany(backend);
  await company.addTools(tools);
  return company;
}

const ladders = (count) => times(count, (index) => ({ name: `Ladder ${100 + index}` }));

test("the first screen of tiles asks for thumbnails alone, in one signing call", async ({
  openApp,
}) => {
  const company = await makeCompany(backend);
  const tools = ladders(40).map((tool) => ({ ...tool, photoKeys: [photoBy(company.admin)] }));
  const thumbnails = tools.map(({ photoKeys }) => thumbnailKeyOf(photoKeys[0]));
  await company.addTools(tools);
  const page = await openApp();
  const firstCall = page.waitForRequest((request) =>
    /signDownloads/.test(request.postData() ?? ""),
  );

  await signIn(page, company.field.email);

  const { keys } = (await firstCall).postDataJSON().data.input;
  expect(keys).toEqual(expect.arrayContaining(thumbnails.slice(0, 6)));
  expect(thumbnails).toEqual(expect.arrayContaining(keys));
});

test("the search box keeps the focus as results come and go", async ({ openAppAs }) => {
  const page = await openAppAs((await aCompanyWith(ladders(2))).field);
  await page.getByRole("searchbox").pressSequentially("101zz");
  await page.getByText("No tools match").waitFor();

  await page.keyboard.press("Backspace");
  await page.keyboard.press("Backspace");

  await expect(page.getByText(/^Ladder/)).toHaveText(["Ladder 101"]);
});

test("scrolling reaches the last tool of a long list", async ({ openAppAs }) => {
  const page = await openAppAs((await aCompanyWith(ladders(300))).field);
  await page.getByRole("button", { name: "Ladder 100" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText("Ladder 399").isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
});

test("an address can open Inventory on low stock", async ({ openAppAs }) => {
  const company = await aCompanyWith([
    { name: "Deck screws", stock: aStock({ amount: 1 }) },
    { name: "Wall screws", stock: aStock({ amount: 50 }) },
  ]);

  const page = await openAppAs(company.field, { path: "/inventory?lowStock=yes" });

  await expect(page.getByText(/screws$/)).toHaveText(["Deck screws"]);
});

test("the table is sorted and a tool opened by keyboard alone", async ({ openAppAs }) => {
  const company = await aCompanyWith([
    { name: "Auger", internalNumber: "10" },
    { name: "Welder", internalNumber: "9" },
  ]);
  const page = await openAppAs(company.field, { viewport: DESKTOP });
  await page.getByRole("tab", { name: "Table" }).press("Enter");

  await page.getByRole("button", { name: "Sort by Number" }).press("Enter");
  await page.getByRole("button", { name: "Sort by Moved" }).press("Tab");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Welder" })).toBeVisible();
});

test.describe("picked tools", () => {
  async function startTransferOfAll(page) {
    await page.getByRole("button", { name: "Select" }).click();
    await page.getByRole("button", { name: "Select all shown" }).click();
    await page.getByRole("button", { name: "Transfer 2 tools" }).click();
  }

  test("stay picked when their transfer is left unsaved", async ({ openAppAs }) => {
    const page = await openAppAs((await aCompanyWith(ladders(2))).field);
    await startTransferOfAll(page);

    await page.getByRole("button", { name: "Close", exact: true }).click();

    await expect(page.getByText("2 selected")).toBeVisible();
  });

  test("are let go once their transfer is saved", async ({ openAppAs }) => {
    const page = await openAppAs((await aCompanyWith(ladders(2))).field);
    await startTransferOfAll(page);

    await page.getByRole("radio", { name: /^Me\b/ }).click();
    await choosePhoto(page.getByRole("button", { name: "Take photo" }));
    await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
    await page.getByRole("button", { name: "Save 2 transfers" }).click();

    await expect(page.getByRole("button", { name: /^Ladder.*You/ })).toHaveCount(2);
  });
});
