import { screen } from "@testing-library/react-native";

import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { fillIn, tap } from "./actions";
import { openAppAs } from "./open-app";

export const SAW = { id: "saw", name: "Circular saw", tagCode: "QR-0012" };
export const DRILL = { id: "drill", name: "Hammer drill", serialNumber: "DW-4471" };

/** Opens Scan from Inventory, in a new company with these tools. */
export async function openScanWith(tools, { as = "field", device = {} } = {}) {
  const company = await makeCompany(testBackend());
  await company.addTools(tools);
  await openAppAs(company[as], { device });
  await screen.findByText(tools[0].name);
  await tap("Scan");
  return company;
}

export async function typeCode(text: string) {
  await tap("Type a code");
  await fillIn("Code", text);
  await tap("Find tool");
}

export const heading = (name: string) => screen.findByRole("heading", { name });

/** Counts the screens under the top one too. */
export const openToolScreens = () =>
  screen.queryAllByText("Transfer history", { includeHiddenElements: true }).length;
