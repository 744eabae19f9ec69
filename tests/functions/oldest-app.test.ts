import { OLDEST_SERVED_VERSION } from "@/domain/operations/app-version";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const callFrom = (appVersion, operation = "renameCompany") =>
  outcomeOf(backend.call(company.admin, operation, { name: "Acme" }, { appVersion }));

test("the oldest app that the server states is served", async () => {
  expect(await callFrom(OLDEST_SERVED_VERSION)).toBe("ok");
});

test("an older app is told to update", async () => {
  expect(await callFrom(OLDEST_SERVED_VERSION - 1)).toBe("update-app");
});

test("the first release, which sends no version, is told to update", async () => {
  expect(await callFrom(undefined)).toBe("update-app");
});

test("an old app is told to update even when its operation no longer exists", async () => {
  expect(await callFrom(undefined, "launchRocket")).toBe("update-app");
});
