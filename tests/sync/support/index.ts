import { type RecordKind, rulesOf, toolRecordSchema } from "@/domain/records/records";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { throwAwayPhones, type Phone } from "./phone";

export { times } from "@/tests/support/backend";
export { waitUntil } from "@/tests/support/stack";
export { readFromBucket } from "./bucket";
export { newPhone, phoneOf } from "./phone";

export const backend = testBackend();

afterEach(throwAwayPhones);

/** A company with two projects, and a drill that Ana, its field employee, holds. */
export async function aSite(companyFields = {}) {
  const company = await makeCompany(backend, companyFields);
  const { admin: olga, field: ana } = company;
  const [drill, clinic, yard] = await Promise.all([
    company.addTool({ holderType: "member", holderId: ana.id, serialNumber: "DW-4471" }),
    company.addProject({ name: "Harbor Clinic" }),
    company.addProject({ name: "Main Yard" }),
  ]);
  const recordsOf = (kind: RecordKind) =>
    company.data.company.collection(rulesOf(kind).collection).get();

  return {
    company,
    olga,
    ana,
    drill,
    clinic,
    yard,
    holderOf: async (tool) => (await company.readTool(tool.id))?.holderId,
    countStored: async (kind: RecordKind) => (await recordsOf(kind)).size,
    /** Only for records that have their verdict. */
    stored: async (kind: RecordKind) =>
      (await recordsOf(kind)).docs.map((document) => toolRecordSchema.parse(document.data())),
    retire: (tool) =>
      backend.call(olga, "changeTools", {
        toolIds: [tool.id],
        change: { type: "retire", reason: "sold" },
      }),
    remove: (member) =>
      backend.db
        .batch()
        .update(company.data.members.doc(member.id), { active: false })
        .update(backend.db.doc(`users/${member.id}`), { companyId: null })
        .commit(),
  };
}

/** Every value that a part of the screen takes from now on, with repeats left out. */
export function track(phone: Phone, pick: (view: Phone["view"]) => unknown) {
  const shown = [pick(phone.view)];
  phone.workspace.view.subscribe((view) => {
    if (view && pick(view) !== shown.at(-1)) shown.push(pick(view));
  });
  return shown;
}
