import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { PAGES } from "@/app/pages";
import { testBackend } from "@/tests/support/backend";
import { makeUser } from "@/tests/support/company";
import { stack } from "@/tests/support/stack";

import { enterEmailedCode } from "./support/actions";
import { button, DESKTOP, expect, test } from "./support/office";

/** A route, its address, its title, and words that show once it has its data. */
type Row = [route: keyof typeof PAGES, address: string, title: string, shows: string];

const ADMINS_PAGES: Row[] = [
  ["Activity", "/activity", "Activity", "“Scuffed”"],
  ["Activity", "/activity?kind=service", "Activity", "logged an inspection"],
  ["Inventory", "/inventory", "Inventory", "Deck screws"],
  ["Inventory", "/inventory?view=table", "Inventory", "Moved"],
  ["Scan", "/scan", "Scan", "Type a code"],
  ["Tagging", "/tag-and-photograph", "Tag and photograph", "Tag and photograph"],
  ["AddTool", "/add-tool", "Add tool", "Save tool"],
  ["ToolDetail", "/tools/drill", "Hammer drill", "Scuffed"],
  ["ToolDetail", "/tools/drill?tab=service", "Hammer drill", "Guard and cord checked."],
  ["ToolDetail", "/tools/drill?tab=note", "Hammer drill", "Chuck sticks."],
  ["ToolDetail", "/tools/screws", "Deck screws", "Restocked"],
  ["EditTool", "/tools/drill/edit", "Edit tool", "Save changes"],
  ["ServiceEntry", "/tools/drill/service", "Log service", "What was done"],
  ["Note", "/tools/drill/note", "Add note", "Save note"],
  ["Transfer", "/transfer/drill", "Transfer", "Save transfer"],
  ["Transfer", "/transfer/drill,saw", "Transfer", "Save 2 transfers"],
  ["CorrectHolder", "/correct-holder/drill", "Correct holder", "Save correction"],
  ["Inspect", "/inspect/drill,saw", "Log service", "Circular saw"],
  ["Count", "/count/clinic", "Count", "Hammer drill"],
  ["HolderHistory", "/history/clinic", "History", "Hammer drill"],
  ["PendingSync", "/pending-sync", "Pending sync", "Everything is sent"],
  ["ToDo", "/to-do", "To do", "transfer request"],
  ["Approvals", "/approvals", "Approvals", "Circular saw"],
  ["Crew", "/crew", "Crew", "Ana Reyes"],
  ["Member", "/crew/:ana", "Ana Reyes", "Circular saw"],
  ["Invite", "/invite", "Invite crew", "@example.com"],
  ["Projects", "/projects", "Projects", "Harbor Clinic"],
  ["Project", "/projects/clinic", "Harbor Clinic", "Hammer drill"],
  ["ProjectForm", "/project-form", "Project details", "Save project"],
  ["Reports", "/reports", "Reports", "For the police and the insurer"],
  ["Import", "/import", "Import tools", "Pick a file"],
  ["Settings", "/settings", "Settings", "Field transfers"],
  ["Categories", "/categories", "Categories", "Drills"],
  ["Labels", "/labels", "Labels", "Blank labels"],
  ["LabelLink", "/tags/TH-00001", "Label", "No tool has this code"],
  ["Plan", "/plan", "Plan", "Subscribe to Pro"],
  ["Guide", "/guide", "Guide", "How Toolhand works"],
  ["Support", "/support", "Support", "How do we print tags?"],
  ["SupportDesk", "/support-desk?userId=:ana", "Support desk", "My scanner is slow."],
  ["DeleteAccount", "/delete-account", "Delete account", "Go to Crew"],
];

const VISITORS_PAGES: Row[] = [
  ["SignIn", "/sign-in", "Sign in", "Email me a code"],
  ["StopMail", "/stop-mail", "Morning email", "Stop the email"],
  ["Join", "/join/:code", "Join a company", "Join Acme Builders"],
];

const NEWCOMERS_PAGES: Row[] = [
  ["Start", "/start", "Get started", "Set up your company"],
  ["LeftoverWork", "/unsent-work", "Unsent work", "Nothing left"],
];

const CONNECTING_PAGE: Row = ["Connecting", "/connecting", "Connecting", "Opening Toolhand"];

const nameOf = ([, address]: Row) => `${address} opens by its address, and passes axe`;

const addressOf = ([, address]: Row, company) =>
  address.replace(":ana", company.field.id).replace(":code", company.invitee.code);

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // Otherwise it opens a second page for each run, for frames that the app doesn't have.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function expectSoundPage(page: Page, row: Row, address = row[1]) {
  const [, , title, shows] = row;
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  await expect(page).toHaveURL(address);
  await expect(page).toHaveTitle(`${title} · Toolhand`);
  expect(await seriousViolations(page)).toEqual([]);
}

test("the tables hold every page", () => {
  const rows = [...ADMINS_PAGES, ...VISITORS_PAGES, ...NEWCOMERS_PAGES, CONNECTING_PAGE];

  expect(new Set(rows.map(([route]) => route))).toEqual(new Set(Object.keys(PAGES)));
});

for (const row of ADMINS_PAGES) {
  test(nameOf(row), async ({ visit, company }) => {
    const address = addressOf(row, company);

    await expectSoundPage(await visit(address), row, address);
  });
}

for (const row of VISITORS_PAGES) {
  test(nameOf(row), async ({ openApp, company }) => {
    const path = addressOf(row, company);

    await expectSoundPage(await openApp({ viewport: DESKTOP, path }), row, path);
  });
}

for (const row of NEWCOMERS_PAGES) {
  test(nameOf(row), async ({ openAppAs }) => {
    const page = await openAppAs(await makeUser(testBackend()), { viewport: DESKTOP });

    await page.goto(row[1]);

    await expectSoundPage(page, row);
  });
}

test("the page that waits for a first connection passes axe", async ({ openApp }) => {
  const page = await openApp({ viewport: DESKTOP });
  await page.route(`${stack.url("firestore")}/**`, (route) => route.abort());

  await enterEmailedCode(page, (await makeUser(testBackend())).email);

  await expectSoundPage(page, CONNECTING_PAGE);
});

const DIALOGS = [
  ["/activity", "Dates"],
  ["/activity", "Kind"],
  ["/tools/drill", "Condition photo 1"],
  ["/tools/drill/service", /^Type,/],
] as const;

for (const [address, opener] of DIALOGS) {
  test(`the dialog behind ${opener} passes axe`, async ({ visit }) => {
    const page = await visit(address);

    await button(page, opener).click();

    await expect(page.getByRole("dialog")).toBeVisible();
    await expect.poll(() => seriousViolations(page)).toEqual([]);
  });
}
