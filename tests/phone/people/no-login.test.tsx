import { Linking } from "react-native";

import { fillIn, openAppAs, screen, tap } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";

test("an admin removes a person whom they open from Crew", async () => {
  const { company } = await aJobSite();
  await company.addPerson({ name: "Chuy", firm: "Ruiz Drywall" });
  await openAppAs(company.admin, { at: "crew" });

  await tap("Chuy, No tools, No login, Ruiz Drywall");
  await tap("Remove");
  await tap("Remove from crew");

  expect(await screen.findByText("Removed")).toBeOnTheScreen();
});

test("a tool's page calls its holder", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { company } = await aJobSite();
  const chuy = await company.addPerson({ name: "Chuy", phone: "+1 (555) 010-0199" });
  const saw = await company.addTool({ holderType: "person", holderId: chuy.id });
  await openAppAs(company.field, { at: `tools/${saw.id}` });

  await tap("Call Chuy");

  expect(openUrl).toHaveBeenCalledWith("tel:+15550100199");
});

test("a member gives their phone number in Settings", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.field, { at: "settings" });

  await tap("Add your phone number");
  await fillIn("Phone number (optional)", "555 010 0142");
  await tap("Save");

  await screen.findByText("Change your phone number");
  expect(await company.list("members")).toContainEqual(
    expect.objectContaining({ id: company.field.id, phone: "555 010 0142" }),
  );
});

test("Crew tells a member from a person of the same name", async () => {
  const { company } = await aJobSite();
  await company.addPerson({ name: company.field.name });

  await openAppAs(company.admin, { at: "crew" });

  expect(await screen.findByText(company.field.email, { exact: false })).toBeOnTheScreen();
});
