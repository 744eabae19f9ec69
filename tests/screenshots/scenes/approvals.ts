import { button, LONG_NAME } from "@/tests/screenshots/hand-over";
import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { uploadedPhotoBy } from "@/tests/support/uploaded-photo";
import { sendRecord } from "@/tests/support/records";

const as = "dana@demo.test";
const path = "/approvals";

async function adminWithOvertakenRequests() {
  const backend = testBackend();
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  const { admin, field } = company;
  const site = await company.addProject({ name: LONG_NAME });
  const [moved, retired] = await company.addTools([{ name: LONG_NAME }, {}]);
  const request = { toId: site.id, photoKeys: [await uploadedPhotoBy(field), photoBy(field)] };

  await sendRecord(backend, field, aTransfer({ ...request, toolId: moved.id }));
  const later = { ...request, capturedAt: at("09:00") };
  await sendRecord(backend, field, aTransfer({ ...later, toolId: retired.id }));
  const toAdmin = { toolId: moved.id, toType: "member", toId: admin.id };
  await sendRecord(backend, admin, aTransfer({ ...later, ...toAdmin }));
  await backend.call(admin, "changeTools", {
    toolIds: [retired.id],
    change: { type: "retire", reason: "sold" },
  });
  for (const { id } of await company.addTools([{ name: "Saw" }, { name: "Ladder" }])) {
    await sendRecord(
      backend,
      field,
      aTransfer({ ...request, capturedAt: at("10:00"), toolId: id }),
    );
  }
  return admin.email;
}

/** Ana has asked to move a tool that is in repair to the clinic, and then on to the admin. */
async function companyWithTwoSteps() {
  const backend = testBackend();
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  const { admin, field } = company;
  const clinic = await company.addProject({ name: "Harbor Clinic" });
  await company.addTool({ id: "drill", internalNumber: "114", inServiceSince: at("07:00") });
  const photoKeys = [await uploadedPhotoBy(field)];

  await sendRecord(backend, field, aTransfer({ photoKeys, toId: clinic.id }));
  await sendRecord(
    backend,
    field,
    aTransfer({ photoKeys, toType: "member", toId: admin.id, capturedAt: at("09:00") }),
  );
  return company;
}

export const scenes: Scene[] = [
  {
    name: "steps",
    as: async () => (await companyWithTwoSteps()).admin.email,
    path,
    steps: (page) => page.getByText("Step 1 of 2").waitFor(),
  },
  {
    name: "own requests",
    as: async () => (await companyWithTwoSteps()).field.email,
    path: "/tools/drill",
    async steps(page) {
      await page.getByText("Nobody has it").waitFor();
      await page.getByText("You asked to move it to Olga").scrollIntoViewIfNeeded();
    },
  },
  { name: "request", as, path, steps: (page) => button(page, "Confirm").waitFor() },
  {
    name: "decline",
    as,
    path,
    async steps(page) {
      await button(page, "Decline").click();
      await button(page, "Decline request").click();
    },
  },
  {
    name: "overtaken",
    as: adminWithOvertakenRequests,
    path,
    steps: (page) => button(page, "Add to history").scrollIntoViewIfNeeded(),
  },
  {
    name: "retired",
    as: adminWithOvertakenRequests,
    path,
    steps: (page) => page.getByText("has been retired").scrollIntoViewIfNeeded(),
  },
  {
    name: "confirm all",
    as: adminWithOvertakenRequests,
    path,
    steps: (page) => button(page, "Confirm all").click(),
  },
  {
    name: "offline",
    as,
    path,
    async steps(page) {
      await page.getByRole("link", { name: "Rotary laser" }).waitFor();
      await page.context().setOffline(true);
      await button(page, "Confirm").click();
      await page.getByText("answering needs a connection").waitFor();
    },
  },
  {
    name: "empty",
    as: async () => (await makeCompany(testBackend())).admin.email,
    path,
    steps: (page) => page.getByText("Nothing to approve").waitFor(),
  },
];
