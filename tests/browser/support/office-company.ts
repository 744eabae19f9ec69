import { uploadPhoto } from "@/dev/demo/photos";
import { createBackend } from "@/functions/create-backend";
import { noStoreChecker } from "@/functions/plan/receipt-checker";
import { testBackend, times } from "@/tests/support/backend";
import { anActivity, aNote, aServiceEntry, aStock, aTransfer } from "@/tests/support/builders";
import { readThread, storeMessage } from "@/tests/support/chat";
import { makeCompany, makeUser, photoBy } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";
import { storeRecord } from "@/tests/support/records";
import { waitUntil } from "@/tests/support/stack";

/** The feed's "Edits", newest first. They are more than two of its pages. */
export const EDITS = times(100, (index) => `Model: none → M${index}.`);

async function aStoredPhotoBy(member) {
  const key = photoBy(member);
  await uploadPhoto(createBackend(noStoreChecker).bucket, {
    key,
    picture: { subject: "hammerDrill", brand: "DeWalt", backdrop: "brick", framing: "leaning" },
  });
  return key;
}

/** Stores feed rows by Ana about the hammer drill. */
export async function logRows(company, fieldsOfEach) {
  const batch = company.data.activity.firestore.batch();
  for (const fields of fieldsOfEach) {
    const document = company.data.activity.doc();
    const author = { companyId: company.id, byMemberId: company.field.id };
    batch.set(document, anActivity({ id: document.id, ...author, ...fields }));
  }
  await batch.commit();
}

/** A company with something to show on every page. Its admin also works the support desk. */
export async function makeOfficeCompany() {
  const backend = testBackend();
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  const { admin, field } = company;
  const [adminsPhoto, fieldsPhoto] = await Promise.all([admin, field].map(aStoredPhotoBy));

  await company.addProject({ id: "clinic", address: "12 Harbor Road" });
  await company.addCategory({ id: "drills" });
  await company.addTools([
    { id: "drill", categoryId: "drills", serialNumber: "DW-4471", photoKeys: [adminsPhoto] },
    { id: "saw", name: "Circular saw", holderType: "member", holderId: field.id },
    { id: "screws", name: "Deck screws", stock: aStock({ amount: 1 }) },
  ]);
  await storeRecord(backend, admin, aTransfer({ photoKeys: [adminsPhoto], comment: "Scuffed" }));
  await storeRecord(backend, admin, aServiceEntry());
  await storeRecord(backend, admin, aNote());
  await storeRecord(backend, field, aTransfer({ toolId: "saw", photoKeys: [fieldsPhoto] }));
  await logRows(
    company,
    EDITS.map((_, index) => ({
      kind: "edited",
      at: Date.UTC(2026, 0, 15, 12) - index * 1000,
      changes: [{ field: "model", before: null, after: `M${index}.` }],
    })),
  );

  await storeMessage(backend, admin, "How do we print tags?");
  await storeMessage(backend, field, "My scanner is slow.");
  await waitUntil("the server has taken it all in", async () => {
    const threads = await Promise.all([admin, field].map((user) => readThread(backend, user)));
    return threads.every(Boolean) && (await company.list("activity")).length === EDITS.length + 4;
  });
  await makeUser(backend, { id: admin.id, companyId: company.id, isSupportStaff: true });
  return { ...company, invitee: await makeInvitee(backend, company) };
}
