import { randomUUID } from "node:crypto";

import { deleteApp, getApps, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithCustomToken } from "firebase/auth";
import { connectFunctionsEmulator, getFunctions, httpsCallable } from "firebase/functions";

import { API_FUNCTION } from "@/domain/operations";
import { APP_VERSION } from "@/domain/operations/app-version";
import { UPLOAD_HEADERS } from "@/domain/operations/photos";
import { FUNCTIONS_REGION } from "@/domain/operations/region";
import { testBackend, uniqueId } from "@/tests/support/backend";
import { aNote, aServiceEntry, aStock, aStockChange, aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { recordDocument, sendRecord, storeRecord } from "@/tests/support/records";
import { PROJECT_ID, signInCodeSentTo, stack, waitUntil } from "@/tests/support/stack";

const backend = testBackend();

function aClient(companyId = null) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "test" }, uniqueId());
  const auth = getAuth(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, stack.url("auth"), { disableWarnings: true });
  connectFunctionsEmulator(functions, stack.host, stack.port("functions"));
  const api = httpsCallable(functions, API_FUNCTION);
  return {
    signIn: (token) => signInWithCustomToken(auth, token),
    call: async (operation, input) =>
      (await api({ appVersion: APP_VERSION, operation, companyId, input })).data,
  };
}

async function clientOf(company, member) {
  const client = aClient(company.id);
  await client.signIn(await company.tokenFor(member));
  return client;
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

describe("the callable, over HTTP", () => {
  test("a code sent by SMTP signs a new user in, who can then create a company", async () => {
    const client = aClient();
    const email = `${uniqueId()}@example.com`;
    const deviceKey = randomUUID();
    await client.call("requestSignInCode", { email, deviceKey });
    const code = await signInCodeSentTo(email);
    await client.signIn((await client.call("verifySignInCode", { email, code, deviceKey })).token);

    const { companyId } = await client.call("createCompany", {
      companyName: "Acme",
      memberName: "Olga",
    });

    const members = await backend.db.collection(`companies/${companyId}/members`).get();
    expect(members.docs.map((member) => member.get("email"))).toEqual([email]);
  });

  test("a signed-out call is unauthenticated", async () => {
    await expect(
      aClient("acme").call("changeTools", { toolIds: ["drill"], change: { type: "restore" } }),
    ).rejects.toMatchObject({
      code: "functions/unauthenticated",
      details: { code: "signed-out" },
    });
  });

  test("a refusal reaches the app whole", async () => {
    const company = await makeCompany(backend);
    const [saw, drill] = await company.addTools([{ name: "Saw", tagCode: "QR-1" }, {}]);
    const client = await clientOf(company, company.admin);

    const edit = client.call("editTool", { toolId: drill.id, changes: { tagCode: "QR-1" } });

    await expect(edit).rejects.toMatchObject({
      code: "functions/already-exists",
      details: { code: "code-taken", message: "Tag code QR-1 is already on Saw.", toolId: saw.id },
    });
  });

  test("a fault of the server's is internal, and tells the caller nothing about it", async () => {
    const company = await makeCompany(backend);
    await backend.db.doc(`companies/${company.id}/tools/broken`).set({ name: 7 });
    const client = await clientOf(company, company.admin);

    await expect(
      client.call("changeTools", { toolIds: ["broken"], change: { type: "restore" } }),
    ).rejects.toMatchObject({
      code: "functions/internal",
      details: { code: "unexpected", message: "Something went wrong. Try again." },
    });
  });

  test("a photo that one member uploads, another can download", async () => {
    const company = await makeCompany(backend);
    const key = photoBy(company.field);
    const field = await clientOf(company, company.field);
    const upload = await field.call("signUploads", { uploads: [{ key, bytes: 4 }] });
    await fetch(upload.urls[key], { method: "PUT", headers: UPLOAD_HEADERS, body: "jpeg" });

    const office = await clientOf(company, company.admin);
    const download = await office.call("signDownloads", { keys: [key] });

    expect(await (await fetch(download.urls[key])).text()).toBe("jpeg");
  });
});

describe("the triggers", () => {
  const records = [
    aTransfer({ toType: "none", toId: null }),
    aServiceEntry(),
    aNote(),
    aStockChange(),
  ];

  test.each(records)("a new $kind record gets its verdict", async (built) => {
    const company = await makeCompany(backend);
    await company.addTool({ id: "drill", stock: aStock() });

    const document = recordDocument(backend, await storeRecord(backend, company.field, built));

    await waitUntil("it has a state", async () => (await document.get()).get("state"));
    expect((await document.get()).get("state")).toBe("applied");
  });

  test("a deleted note leaves the feed", async () => {
    const company = await makeCompany(backend);
    await company.addTool({ id: "drill" });
    const note = await sendRecord(backend, company.field, aNote());
    expect(await company.list("activity")).toHaveLength(1);

    await recordDocument(backend, note).delete();

    await waitUntil("its row is gone", async () => (await company.list("activity")).length === 0);
  });
});
