import { mayChange, needsApproval } from "@/domain/company/permissions";
import { aCompany, aMember } from "@/tests/support/builders";

const ana = aMember({ id: "ana", role: "field" });
const admin = aMember({ id: "olga", role: "admin" });

test("a field employee may change what they created", () => {
  expect(mayChange(ana, { createdBy: "ana" })).toBe(true);
});

test("a field employee may not change what someone else created", () => {
  expect(mayChange(ana, { createdBy: "ben" })).toBe(false);
});

test("an admin may change what anyone created", () => {
  expect(mayChange(admin, { createdBy: "ben" })).toBe(true);
});

test("a field employee needs approval when field transfers are off", () => {
  expect(needsApproval(ana, aCompany({ fieldTransfersEnabled: false }))).toBe(true);
});

test("a field employee needs none when they are on", () => {
  expect(needsApproval(ana, aCompany({ fieldTransfersEnabled: true }))).toBe(false);
});

test("an admin never needs approval", () => {
  expect(needsApproval(admin, aCompany({ fieldTransfersEnabled: false }))).toBe(false);
});
