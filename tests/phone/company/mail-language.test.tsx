import { usersIn } from "@/functions/collections";
import { fillIn, openAppAs, setPhoneLocale, tap, waitFor } from "@/tests/phone/support";
import { testBackend, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { listInvites } from "@/tests/support/invites";

let backend, company;
beforeEach(async () => {
  backend = testBackend();
  company = await makeCompany(backend);
});

test("the server learns the locale that someone opens the app in", async () => {
  const user = usersIn(backend.db).doc(company.field.id);
  setPhoneLocale("es", "MX");

  await openAppAs(company.field);

  await waitFor(async () =>
    expect((await user.get()).get("locale")).toEqual({ language: "es", region: "MX" }),
  );
});

test("an invite is sent in the language picked on its form", async () => {
  await openAppAs(company.admin, { at: "invite" });

  await fillIn("Email", `${uniqueId("sam")}@example.com`);
  await tap("Español");
  await tap("Send invite");

  await waitFor(async () =>
    expect(await listInvites(company)).toMatchObject([{ language: "es", mail: "sent" }]),
  );
});
