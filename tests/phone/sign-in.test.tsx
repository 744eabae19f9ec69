import { MAX_SIGN_IN_TRIES } from "@/domain/limits";
import { signInStateOf } from "@/functions/sign-in/sign-in-state";
import { testBackend, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { signInCodeSentTo } from "@/tests/support/stack";

import { fillIn, network, openApp, restartApp, screen, tap, untilListening } from "./support";

const backend = testBackend();
const aNewAddress = () => `${uniqueId("foreman")}@example.com`;

async function askForCode(email: string) {
  await openApp();
  await fillIn("Email", email);
  await tap("Email me a code");
  await screen.findByText("Check your email");
  return signInCodeSentTo(email);
}

async function memberWith(email: string) {
  const [user] = (await backend.db.collection("users").where("email", "==", email).get()).docs;
  return (
    await backend.db.doc(`companies/${user.get("companyId")}/members/${user.id}`).get()
  ).data();
}

test("acceptance 1: a new account that creates a company is its admin, with an empty inventory", async () => {
  const email = aNewAddress();
  await fillIn("Six-digit code", await askForCode(email));

  await fillIn("Company name", "Reyes Framing");
  await fillIn("Your name", "Ana Reyes");
  await tap("Create company");

  expect(await screen.findByText("No tools yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen();
  expect(await memberWith(email)).toMatchObject({ name: "Ana Reyes", role: "admin" });
});

test("a code pasted with words around it signs in", async () => {
  const code = await askForCode(aNewAddress());

  await fillIn("Six-digit code", `For 10 minutes, your code is ${code}.`);

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test.each([
  ["a wrong code", { hash: "0".repeat(64) }, /code is wrong/],
  ["an expired code", { at: 0 }, /has expired/],
  [
    "a code tried too often",
    { wrongTries: { askingDevice: MAX_SIGN_IN_TRIES, otherDevices: 0 } },
    /Too many tries/,
  ],
])("%s is refused with its reason", async (_, storedState, reason) => {
  const email = aNewAddress();
  const code = await askForCode(email);
  const state = signInStateOf(backend.db, email);
  const [stored] = (await state.get()).get("codes");
  await state.update({ codes: [{ ...stored, ...storedState }] });

  await fillIn("Six-digit code", code);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByText("Check your email")).toBeOnTheScreen();
});

test("a wrong code is cleared, ready for the right one", async () => {
  const code = await askForCode(aNewAddress());

  await fillIn("Six-digit code", code === "000000" ? "111111" : "000000");

  await screen.findByText(/code is wrong/);
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("a sign-in that hangs after its code was used up can be tried again", async () => {
  const code = await askForCode(aNewAddress());
  network.link.hang("auth");
  await fillIn("Six-digit code", code);
  await screen.findByText(/taking too long/);
  network.link.cut();
  network.link.restore();

  await tap("Try again");

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test("a code whose reply was lost is good on the next try", async () => {
  const code = await askForCode(aNewAddress());
  const replyLost = network.link.dropReplies({ only: "functions" });
  await fillIn("Six-digit code", code);
  await replyLost;
  network.link.cut();
  network.link.restore();

  await tap("Try again");

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test("a restart while the code is being fetched comes back to the code", async () => {
  const code = await askForCode(aNewAddress());

  await restartApp();
  await fillIn("Six-digit code", code);

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test("a code that arrives although its request seemed to fail can be entered", async () => {
  const email = aNewAddress();
  await openApp();
  await fillIn("Email", email);
  const replyLost = network.link.dropReplies({ only: "functions" });
  await tap("Email me a code");
  await replyLost;
  network.link.cut();
  network.link.restore();

  await tap("I already have a code");
  await fillIn("Six-digit code", await signInCodeSentTo(email));

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test("a member is still signed in to the server after a restart", async () => {
  const company = await makeCompany(backend);
  await fillIn("Six-digit code", await askForCode(company.field.email));
  await screen.findByText("No tools yet");

  await restartApp();
  await untilListening();
  await company.addTool({ name: "Plate compactor" });

  expect(await screen.findByText("Plate compactor")).toBeOnTheScreen();
});
