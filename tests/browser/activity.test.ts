import type { Locator, Page } from "@playwright/test";

import { testBackend, times } from "@/tests/support/backend";
import { makeCompany, photoBy } from "@/tests/support/company";
import { uploadThumbnail } from "@/tests/support/uploaded-photo";

import { button, DESKTOP, downloadFrom, expect, heading, test } from "./support/office";
import { EDITS, logRows } from "./support/office-company";

/** A list reuses its cells, so their order in the page is not the order shown. */
const textsFromTheTop = (elements: Locator) =>
  elements.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );

async function scrollFeedTo(page: Page, text: string) {
  await page.mouse.move(DESKTOP.width / 2, DESKTOP.height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await page.getByText(text).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

test("the feed pages with no gap or repeat while new rows arrive", async ({ openAppAs }) => {
  const company = await makeCompany(testBackend());
  // Seven share each moment, so that a page ends among rows of the same time.
  const notes = times(100, (index) => ({
    text: `Note ${index}`,
    at: Date.UTC(2026, 0, 15, 12, 0, Math.ceil(index / 7)),
  }));
  await logRows(company, notes.slice(0, 85));
  const page = await openAppAs(company.admin, { viewport: DESKTOP, path: "/activity" });

  await Promise.all([scrollFeedTo(page, "“Note 30”"), logRows(company, notes.slice(85, 92))]);
  await Promise.all([scrollFeedTo(page, "“Note 0”"), logRows(company, notes.slice(92))]);

  await page.setViewportSize({ ...DESKTOP, height: 12_000 });
  await expect
    .poll(async () => (await page.getByText(/^“Note/).allTextContents()).sort())
    .toEqual(notes.map(({ text }) => `“${text}”`).sort());
});

test("Back from a tool returns to the same row of the feed", async ({ visit }) => {
  const page = await visit("/activity?kind=edits");
  await scrollFeedTo(page, EDITS[20]);
  await page.getByText(EDITS[20]).click();
  await heading(page, "Hammer drill").waitFor();

  await page.goBack();

  await expect(page.getByText(EDITS[20])).toBeInViewport();
});

test("days begin at the viewer's own midnight", async ({ openAppAs }) => {
  const company = await makeCompany(testBackend());
  await logRows(company, [
    { text: "Before", at: Date.parse("2024-03-10T09:30Z") },
    { text: "After", at: Date.parse("2024-03-10T10:30Z") },
  ]);

  const page = await openAppAs(company.admin, {
    viewport: DESKTOP,
    path: "/activity",
    timezoneId: "Pacific/Kiritimati",
  });

  await expect
    .poll(() => textsFromTheTop(page.getByText(/^(Mar \d|“)/)))
    .toEqual(["Mar 11, 2024", "“After”", "Mar 10, 2024", "“Before”"]);
});

test("the feed downloads as a CSV of every row that its filter lets through", async ({ visit }) => {
  const page = await visit("/activity?kind=edits");

  const { name, text } = await downloadFrom(button(page, "Export CSV"));

  expect(name).toMatch(/^toolhand-activity-.*\.csv$/);
  const [, ...rows] = text.trim().split("\r\n");
  expect(rows).toEqual(EDITS.map((edit) => expect.stringContaining(edit)));
});

test("a row's picture appears by itself soon after its photo arrives", async ({ openAppAs }) => {
  const company = await makeCompany(testBackend());
  const photoKey = photoBy(company.field);
  await logRows(company, [{ photoKeys: [photoKey], at: Date.now(), happenedAt: Date.now() }]);
  const page = await openAppAs(company.admin, { viewport: DESKTOP, path: "/activity" });
  await page.getByText("Photo on its way").waitFor();

  await uploadThumbnail(photoKey);

  const picture = page.getByRole("link", { name: /added a note/ }).locator("img");
  await expect(picture).toHaveJSProperty("naturalWidth", 640, { timeout: 5000 });
});
