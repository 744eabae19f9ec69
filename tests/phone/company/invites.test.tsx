import { invitesOf } from "@/functions/invites/invites";
import { fillIn, openAppAs, screen, tap, waitFor } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";

let backend, company;
beforeEach(async () => {
  backend = testBackend();
  company = await makeCompany(backend);
});

test("an invite whose mail failed is listed as not having gone out", async () => {
  backend.mailer.outcome = "failed";
  await makeInvitee(backend, company);

  await openAppAs(company.admin, { at: "invite" });

  expect(await screen.findByText("The email didn't go out")).toBeOnTheScreen();
});

test("the seats that are offered first cover the waiting invites", async () => {
  await makeInvitee(backend, company);
  await openAppAs(company.admin, { at: "plan" });

  await tap("Subscribe to Pro");

  await waitFor(() => expect(screen.getByLabelText("Number of seats")).toHaveDisplayValue("3"));
});

test("someone who made an empty company by mistake drops it and joins", async () => {
  await company.addTool({ name: "Rotary laser" });
  const sam = await makeInvitee(backend, company);
  await backend.call(sam, "createCompany", { companyName: "Sam's", memberName: "Sam" });
  await openAppAs(sam, { at: `join/${sam.code}` });
  await screen.findByText("Joining deletes Sam's");

  await fillIn("Your name", "Sam Lee");
  await tap("Delete it and join");

  expect(await screen.findByText("Rotary laser")).toBeOnTheScreen();
});

test("an invite from a person's page is linked to them", async () => {
  const chuy = await company.addPerson({ name: "Chuy" });
  await openAppAs(company.admin, { at: `crew/${chuy.id}` });

  await tap("Invite");
  await fillIn("Email", "chuy@example.com");
  await tap("Send invite");

  expect(await screen.findByText(/^Chuy · /)).toBeOnTheScreen();
});

describe("an invite with the name of a person with no login", () => {
  beforeEach(async () => {
    await company.addPerson({ id: "chuy", name: "Chuy" });
    await openAppAs(company.admin, { at: "invite" });
  });

  async function addressesInvitedAsChuy() {
    const { docs } = await invitesOf(company.data).where("personId", "==", "chuy").get();
    return docs.map((invite) => invite.data().email);
  }

  test("is offered as theirs", async () => {
    await fillIn("Email", "chuy@example.com");
    await fillIn("Name (optional)", "chuy");
    await screen.findByRole("radio", { name: /Chuy/, checked: true });

    await tap("Send invite");

    await waitFor(async () => expect(await addressesInvitedAsChuy()).toEqual(["chuy@example.com"]));
  });

  test("can be someone new's, in a pasted list that also has theirs", async () => {
    await tap("Paste many addresses");
    await fillIn("Addresses", "Chuy <new@example.com>");
    await tap("Someone new with the same name", "radio");
    await fillIn("Addresses", "Chuy <new@example.com>, Chuy <chuy@example.com>");

    await tap("Send invites");

    await screen.findByText("Done");
    expect(await addressesInvitedAsChuy()).toEqual(["chuy@example.com"]);
  });
});

test("pasted addresses that were not invited say why, and stay in the box", async () => {
  await openAppAs(company.admin, { at: "invite" });

  await tap("Paste many addresses");
  await fillIn("Addresses", `Sam Lee <sam@example.com>, ${company.field.email}, luis`);
  await tap("Send invites");

  await waitFor(() =>
    expect(screen.getByLabelText("Addresses")).toHaveProp("value", `${company.field.email}\nluis`),
  );
  expect(screen.getByText("Ana Reyes is already on your crew.")).toBeOnTheScreen();
  expect(screen.getByText("This is not an email address.")).toBeOnTheScreen();
});
