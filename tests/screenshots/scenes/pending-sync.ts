import type { Page } from "@playwright/test";

import { signIn } from "@/tests/browser/support/actions";
import { button, LONG_NAME, photograph } from "@/tests/screenshots/hand-over";
import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";
import { stack } from "@/tests/support/stack";

const as = "marco@demo.test";

async function handOver(page: Page, toolName: string) {
  await page.getByRole("button", { name: toolName }).first().click();
  await page.getByRole("button", { name: "Transfer", exact: true }).click();
  await page.getByRole("radio").first().click();
  await photograph(page, "hammerDrill");
  await button(page, "Save transfer").click();
  await button(page, "Back").click();
}

async function addGenerator(page: Page) {
  await button(page, "Add tool").click();
  await photograph(page, "generator");
  await page.getByLabel("Name", { exact: true }).fill("Generator");
  await page.getByRole("textbox", { name: "Serial number" }).fill("GEN-7");
  await button(page, "Save tool").click();
  await button(page, "Back").click();
}

/** A company of its own for each picture, since these scenes change it. */
async function signInToNewCompany(page: Page) {
  const company = await makeCompany(testBackend());
  const tool = await company.addTool({ name: LONG_NAME });
  await signIn(page, company.field.email);
  await page.getByText(LONG_NAME).waitFor();
  return { company, tool };
}

async function signInWithUploadsBlocked(page: Page) {
  await page.route(`${stack.url("bucket")}/**`, (route) => route.abort());
  return signInToNewCompany(page);
}

async function signInAndLoseSignal(page: Page) {
  const site = await signInToNewCompany(page);
  await page.context().setOffline(true);
  return site;
}

function emptyQueueFiles(page: Page): Promise<unknown> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("toolhand");
        opening.addEventListener("success", () => {
          const files = opening.result.transaction("files", "readwrite").objectStore("files");
          const paths = files.getAllKeys();
          paths.addEventListener("success", () => {
            for (const path of paths.result)
              if (String(path).includes("/queue/")) files.put("", path);
          });
          files.transaction.addEventListener("complete", () => resolve(null));
        });
      }),
  );
}

async function getRemovedWithUnsentWork(page: Page) {
  const { company } = await signInAndLoseSignal(page);
  await addGenerator(page);
  await handOver(page, LONG_NAME);
  await company.data.members.doc(company.field.id).update({ active: false });
  await makeUser(testBackend(), { id: company.field.id, email: company.field.email });
  await page.context().setOffline(false);
  await page.getByText("Generator").waitFor({ state: "detached" });
}

async function withoutToast(page: Page) {
  await page.getByText("Transfer saved").waitFor({ state: "hidden" });
}

export const scenes: Scene[] = [
  {
    name: "banner",
    as,
    async steps(page) {
      await page.locator("img").nth(3).waitFor();
      await page.context().setOffline(true);
      await handOver(page, "Circular saw");
      await withoutToast(page);
    },
  },
  {
    name: "uploading",
    async steps(page) {
      await signInWithUploadsBlocked(page);
      await page.route(/\.thumb\.jpg/, (route) => route.continue());
      await handOver(page, LONG_NAME);
      await button(page, "1 item").click();
      await page.getByText("Transfer sent").waitFor();
    },
  },
  {
    name: "retired",
    async steps(page) {
      const { company, tool } = await signInAndLoseSignal(page);
      await company.addTool({ name: "Hammer drill" });
      await handOver(page, LONG_NAME);
      await testBackend().call(company.admin, "changeTools", {
        toolIds: [tool.id],
        change: { type: "retire", reason: "sold" },
      });
      await page.context().setOffline(false);
      await button(page, "1 item needs you").waitFor();
      await page.context().setOffline(true);
      await handOver(page, "Hammer drill");
      await button(page, "1 item needs you").click();
      await withoutToast(page);
    },
  },
  {
    name: "code taken",
    async steps(page) {
      const { company } = await signInAndLoseSignal(page);
      await addGenerator(page);
      await handOver(page, "Generator");
      await company.addTool({ name: "Honda 5 kW", serialNumber: "GEN-7" });
      await page.context().setOffline(false);
      await button(page, "1 item needs you").click();
      await withoutToast(page);
    },
  },
  {
    name: "unreadable",
    async steps(page) {
      await signInWithUploadsBlocked(page);
      await handOver(page, LONG_NAME);
      await page.goto("/pending-sync");
      await page.getByText("The photo store can't be reached").waitFor();
      await emptyQueueFiles(page);
      await page.reload();
      await button(page, "Redo transfer").waitFor();
    },
  },
  {
    name: "removed member",
    async steps(page) {
      await getRemovedWithUnsentWork(page);
      await page.goto("/unsent-work");
      await button(page, "Discard all").waitFor();
    },
  },
  {
    name: "removed member signs out",
    async steps(page) {
      await getRemovedWithUnsentWork(page);
      await button(page, "Sign out").click();
      await page.getByText("2 items not sent yet").waitFor();
    },
  },
  {
    name: "500 transfers",
    widths: [390],
    async steps(page) {
      const { company } = await signInWithUploadsBlocked(page);
      await company.addTools(Array.from({ length: 499 }, (_, n) => ({ name: `Clamp ${n + 1}` })));
      await button(page, "500 Tools").waitFor();
      for (const name of ["Select", "Select all shown", "Transfer 500 tools"]) {
        await button(page, name).click();
      }
      await page.getByRole("radio").first().click();
      await photograph(page, "hammerDrill");
      await button(page, "Save 500 transfers").click();
      await button(page, "500 items").click();
      await page.getByText("oldest first").waitFor();
    },
  },
  {
    name: "all sent",
    as,
    path: "/pending-sync",
    steps: (page) => page.getByText("Everything is sent").waitFor(),
  },
];
