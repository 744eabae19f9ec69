import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { fillIn, openAppAs, screen, tap, waitFor } from ".";

export async function photographAndName(name: string) {
  await tap("Take photo");
  await screen.findByLabelText("View photo 1");
  await fillIn("Name", name);
}

export async function openAddTool(member) {
  await openAppAs(member);
  await screen.findByText("Select");
  await tap("Add tool");
}

export const storedTool = (company, name: string) =>
  waitFor(async () => {
    const tool = (await company.list("tools")).find((stored) => stored.name === name);
    expect(tool).toBeDefined();
    return tool;
  });

export async function aCompanyWithASaw(fields = {}) {
  const company = await makeCompany(testBackend());
  return { ...company, saw: await company.addTool({ name: "Circular saw", ...fields }) };
}
