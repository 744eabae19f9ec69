import { testBackend } from "@/tests/support/backend";
import { aCheck, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";
import { uploadedPhotoBy } from "@/tests/support/uploaded-photo";

/** A company in which Ben has handed Ana a hammer drill and a saw, more than two days ago. */
export async function aHandedLoad() {
  const backend = testBackend();
  const company = await makeCompany(backend);
  const { field: ana } = company;
  const ben = await company.addMember();
  const capturedAt = Date.now() - 3 * 24 * 60 * 60_000;
  const [drill, saw] = await company.addTools([{}, { name: "Saw" }]);
  const handOver = {
    toType: "member",
    toId: ana.id,
    asksReceipt: true,
    batchId: "load",
    photoKeys: [await uploadedPhotoBy(ben)],
    lat: 47.26,
    lng: -122.44,
    capturedAt,
  };
  await sendRecord(backend, ben, aTransfer({ ...handOver, toolId: drill.id }));
  const { id: transferId } = await sendRecord(
    backend,
    ben,
    aTransfer({ ...handOver, toolId: saw.id }),
  );

  const denial = aCheck({
    toolId: saw.id,
    result: "not_here",
    transferId,
    capturedAt: capturedAt + 60_000,
  });
  return {
    backend,
    company,
    ana,
    ben,
    drill,
    saw,
    denySaw: () => sendRecord(backend, ana, denial),
  };
}
