import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { SIGN_IN_CODE_LIFETIME_MS } from "@/domain/limits";
import { usersIn } from "@/functions/collections";
import { signInStateOf } from "@/functions/sign-in/sign-in-state";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  testBackend,
  times,
  uniqueId,
} from "@/tests/support/backend";
import { makeUser } from "@/tests/support/company";

let backend, email;
beforeEach(() => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  email = `${uniqueId()}@example.com`;
});

const request = (address = email) => backend.call(null, "requestSignInCode", { email: address });
const verify = (code, address = email) =>
  backend.call(null, "verifySignInCode", { email: address, code });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function getCode(address = email) {
  await request(address);
  return backend.mailer.sent.at(-1).text.match(/\d{6}/)[0];
}

async function getCodes(count) {
  const codes = [];
  while (codes.length < count) codes.push(await getCode());
  return codes;
}

async function guessWrong(code, count) {
  for (let guess = 0; guess < count; guess++) await outcomeOf(verify(otherThan(code)));
}

async function signIn(address = email) {
  const { token } = await verify(await getCode(address), address);
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString()).uid;
}

describe("accounts", () => {
  test("a first sign-in makes a user with no company", async () => {
    const id = await signIn();

    const user = await usersIn(backend.db).doc(id).get();
    expect(user.data()).toEqual({ id, email, companyId: null, isSupportStaff: false });
  });

  test("a later sign-in leaves the user as they were", async () => {
    const user = await makeUser(backend, { email, companyId: "acme" });

    const id = await signIn();

    expect((await usersIn(backend.db).doc(id).get()).data()).toEqual(user);
  });

  test("case and spaces in an address don't matter", async () => {
    expect(await signIn(` ${email.toUpperCase()} `)).toBe(await signIn(email));
  });

  test("someone who registered the address with Firebase directly does not get the account", async () => {
    const squatter = await backend.auth.createUser({ email });

    expect(await signIn()).not.toBe(squatter.uid);
  });

  test("the reply is the same with an account as without", async () => {
    const known = await makeUser(backend);

    expect(await request(known.email)).toEqual(await request(email));
  });
});

describe("a code", () => {
  test("is mailed to the address", async () => {
    await request();

    expect(backend.mailer.sent.map((mail) => mail.to)).toEqual([email]);
  });

  test("is stored only as a hash", async () => {
    await request();

    expect((await signInStateOf(backend.db, email).get()).get("liveCode")).toEqual({
      hash: expect.stringMatching(/^[0-9a-f]{64}$/),
      expiresAt: expect.anything(),
      tries: 0,
    });
  });

  test("cannot be checked without the server's secret", async () => {
    const code = await getCode();
    backend.settings.signInSecret = "another secret";

    expect(await outcomeOf(verify(code))).toBe("wrong-code");
  });

  test("that is wrong says so", async () => {
    expect(await outcomeOf(verify(otherThan(await getCode())))).toBe("wrong-code");
  });

  test("is no good for another address", async () => {
    expect(await outcomeOf(verify(await getCode(), `other-${email}`))).toBe("expired");
  });

  test.each([
    ["is good until its last moment", SIGN_IN_CODE_LIFETIME_MS - 1, "ok"],
    ["expires after ten minutes", SIGN_IN_CODE_LIFETIME_MS, "expired"],
  ])("%s", async (_title, wait, outcome) => {
    backend.setTime(Date.now());
    const code = await getCode();
    backend.advanceTime(wait);

    expect(await outcomeOf(verify(code))).toBe(outcome);
  });

  test("signs in once, even when it is sent several times at once", async () => {
    const code = await getCode();

    expect(await countOutcomes(times(4, () => verify(code)))).toEqual({ ok: 1, expired: 3 });
  });

  test("is replaced by a newer one", async () => {
    const [older] = await getCodes(2);

    expect(await outcomeOf(verify(older))).toBe("wrong-code");
  });

  test("is still good on the fifth try", async () => {
    const code = await getCode();
    await guessWrong(code, 4);

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("is no good after five wrong tries", async () => {
    const code = await getCode();
    await guessWrong(code, 5);

    expect(await outcomeOf(verify(code))).toBe("too-many");
  });

  test("allows only five of twelve guesses made at once", async () => {
    const code = await getCode();

    const outcomes = await countOutcomes(times(12, () => verify(otherThan(code))));

    expect(outcomes).toEqual({ "wrong-code": 5, "too-many": 7 });
  });

  test("starts with five tries of its own", async () => {
    await guessWrong(await getCode(), 5);

    expect(await outcomeOf(verify(await getCode()))).toBe("ok");
  });
});

describe("requests", () => {
  async function spendTheDaysCodes() {
    for (let hour = 0; hour < 3; hour++) {
      await getCodes(5);
      backend.advanceTime(millisecondsInHour);
    }
  }

  test("of eight at once, five are served", async () => {
    expect(await countOutcomes(times(8, () => request()))).toEqual({ ok: 5, "too-many": 3 });
  });

  test("the sixteenth in a day is refused", async () => {
    await spendTheDaysCodes();

    expect(await outcomeOf(request())).toBe("too-many");
  });

  test("the next day they are served again", async () => {
    await spendTheDaysCodes();
    backend.advanceTime(millisecondsInDay);

    expect(await outcomeOf(request())).toBe("ok");
  });

  test("a refused one leaves the live code good", async () => {
    const codes = await getCodes(5);
    await expect(request()).rejects.toThrow("5 codes an hour");

    expect(await outcomeOf(verify(codes.at(-1)))).toBe("ok");
  });

  test("one whose mail fails leaves the live code good", async () => {
    const code = await getCode();
    backend.mailer.isDown = true;
    await expect(request()).rejects.toThrow("mail server");

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("one whose mail fails does not count against the limit", async () => {
    await getCodes(4);
    backend.mailer.isDown = true;
    await expect(request()).rejects.toThrow("mail server");
    backend.mailer.isDown = false;

    expect(await outcomeOf(request())).toBe("ok");
  });
});
