import { transferSchema } from "@/domain/records/kinds/transfer";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { disk, openAppAs, screen, tap, waitFor } from ".";

/** A company in which Ana holds a hammer drill, and Harbor Clinic is a project. */
export async function aJobSite(companyFields = {}) {
  const backend = testBackend();
  const company = await makeCompany(backend, companyFields);
  const clinic = await company.addProject({ name: "Harbor Clinic" });
  const drill = await company.addTool({ holderType: "member", holderId: company.field.id });

  async function storedTransfers() {
    const { docs } = await company.data.company.collection("transfers").get();
    return docs.map((document) => transferSchema.parse(document.data()));
  }

  return {
    backend,
    company,
    clinic,
    drill,
    storedTransfers,
    /** Waits until the server has judged this many. */
    judgedTransfers: (count = 1) =>
      waitFor(async () => {
        const transfers = await storedTransfers();
        expect(transfers).toHaveLength(count);
        return transfers;
      }),
    async openTransferForm() {
      await openAppAs(company.field);
      await startTransferOf("Hammer drill");
    },
  };
}

export async function startTransferOf(toolName: string) {
  await tap(toolName);
  await tap(/^(Transfer|Request transfer)$/, "button");
}

export async function takePhoto() {
  await tap("Take photo");
  await screen.findByRole("button", { name: "View photo 1", disabled: false });
}

export async function handOverTo(destination: string) {
  await tap(destination, "radio");
  await takePhoto();
  await tap("Save transfer");
  await formIsClosed();
}

export const formIsClosed = () =>
  waitFor(() => expect(screen.queryAllByText("Hand over to").length).toBe(0));

export const outboxFiles = (folder: "queue" | "photos" | "drafts") =>
  disk.documents().filter((uri) => uri.includes(`/outbox/${folder}/`));

export const queueIsEmpty = () => waitFor(() => expect(outboxFiles("queue")).toEqual([]));
