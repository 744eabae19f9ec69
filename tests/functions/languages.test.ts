import { randomUUID } from "node:crypto";

import { LANGUAGES } from "@/domain/language/locale";
import { APP_VERSION } from "@/domain/operations/app-version";
import { createFunctions } from "@/functions/create-functions";
import { QUIET_PROJECT, testBackend, uniqueId } from "@/tests/support/backend";
import { say } from "@/tests/support/chat";
import { makeCompany, makeUser } from "@/tests/support/company";

const SPANISH = { language: "es", region: "MX" };
const SPANISH_APP = { appVersion: APP_VERSION, locale: SPANISH };

let backend, company, email;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  company = await makeCompany(backend, { name: "Acme" });
  email = `${uniqueId("sam")}@example.com`;
});

const lastSubject = () => backend.mailer.sent.at(-1).subject;

test("a sign-in code is mailed in its caller's language", async () => {
  await backend.call(null, "requestSignInCode", { email, deviceKey: randomUUID() }, SPANISH_APP);

  expect(lastSubject()).toMatch(/es tu código/);
});

test("an invite is mailed in the language picked for it, not the admin's own", async () => {
  await backend.call(company.admin, "sendInvite", { email, language: "en" }, SPANISH_APP);

  expect(lastSubject()).toBe("Join Acme on Toolhand");
});

test("a resent invite keeps its language", async () => {
  await backend.call(company.admin, "sendInvite", { email, language: "es" });

  await backend.call(company.admin, "sendInvite", { email });

  expect(lastSubject()).toBe("Únete a Acme en Toolhand");
});

test("a support reply is mailed in the language that its reader last used", async () => {
  const staff = await makeUser(backend, { isSupportStaff: true });
  await say(backend, company.field, "How do I import?");
  await backend.call(company.field, "setLocale", SPANISH);
  backend.advanceTime(1000);

  await say(backend, staff, "From Settings.", { to: company.field });

  expect(lastSubject()).toBe("El soporte de Toolhand respondió");
});

test("an unexpected error is in its caller's language", async () => {
  const { api } = createFunctions(() => {
    throw new Error("No backend.");
  });
  const messageFor = (data) =>
    api.run({ data, rawRequest: { headers: {}, socket: {} } }).catch(({ message }) => message);

  expect(await messageFor(SPANISH_APP)).toBe(LANGUAGES.es.catalog[await messageFor({})]);
});
