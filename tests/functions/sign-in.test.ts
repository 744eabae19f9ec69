import { randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { DEFAULT_LOCALE } from "@/domain/language/locale";
import {
  MAX_CODES_A_MAILBOX_A_DAY,
  MAX_UNUSED_CODES_A_NETWORK_AN_HOUR,
  SIGN_IN_CODE_LIFETIME_MS,
} from "@/domain/limits";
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

const aCaller = (network = uniqueId("network")) => ({ network, deviceKey: randomUUID() });
const anAddress = () => `${uniqueId()}@example.com`;

let backend, email, owner;
beforeEach(() => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  email = anAddress();
  owner = aCaller();
});

const request = (address = email, { network, deviceKey } = owner) =>
  backend.call({ network }, "requestSignInCode", { email: address, deviceKey });
const verify = (code, address = email, { network, deviceKey } = owner) =>
  backend.call({ network }, "verifySignInCode", { email: address, code, deviceKey });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const lastMailedCode = () => backend.mailer.sent.at(-1).text.match(/\d{6}/)[0];

async function getCode(address = email, caller = owner) {
  await request(address, caller);
  return lastMailedCode();
}

async function oneByOne(count, work) {
  const results = [];
  while (results.length < count) results.push(await work(results.length));
  return results;
}

const getCodes = (count) => oneByOne(count, () => getCode());
const guessWrong = (code, count, caller = owner) =>
  oneByOne(count, () => outcomeOf(verify(otherThan(code), email, caller)));

async function signIn(address = email) {
  const { token } = await verify(await getCode(address), address);
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString()).uid;
}

describe("accounts", () => {
  test("a first sign-in makes a user with no company", async () => {
    const id = await signIn();

    const user = await usersIn(backend.db).doc(id).get();
    expect(user.data()).toEqual({
      id,
      email,
      companyId: null,
      isSupportStaff: false,
      locale: DEFAULT_LOCALE,
    });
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
    const code = await getCode();

    const [stored] = (await signInStateOf(backend.db, email).get()).get("codes");
    expect(stored.hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(stored)).not.toContain(code);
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

  test("signs in one device, even when several send it at once", async () => {
    const code = await getCode();

    const outcomes = await countOutcomes(times(4, () => verify(code, email, aCaller())));

    expect(outcomes).toEqual({ ok: 1, expired: 3 });
  });

  test("can be sent again by the device whose reply was lost", async () => {
    const code = await getCode();
    await verify(code);

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("is still good when its mail arrives after a newer one was asked for", async () => {
    const [older] = await getCodes(2);

    expect(await outcomeOf(verify(older))).toBe("ok");
  });

  test("is good when its mail arrives although the mail server never answered", async () => {
    backend.mailer.outcome = "unconfirmed";
    await expect(request()).rejects.toThrow("may still arrive");

    expect(await outcomeOf(verify(lastMailedCode()))).toBe("ok");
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
    backend.mailer.outcome = "failed";
    await expect(request()).rejects.toThrow("mail server");

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("one whose mail fails does not count against the limit", async () => {
    await getCodes(4);
    backend.mailer.outcome = "failed";
    await expect(request()).rejects.toThrow("mail server");
    backend.mailer.outcome = "sent";

    expect(await outcomeOf(request())).toBe("ok");
  });

  test("one whose mail fails still counts if its code was guessed at meanwhile", async () => {
    await getCodes(4);
    backend.mailer.send = () => guessWrong("000000", 1).then(() => "failed");
    await expect(request()).rejects.toThrow("mail server");

    expect(await outcomeOf(request())).toBe("too-many");
  });

  test("one for an address that mail is refused to says to check the address", async () => {
    backend.mailer.outcome = "refused";

    await expect(request()).rejects.toThrow("Check its spelling");
  });

  test("plus-addresses share their mailbox's limit", async () => {
    await oneByOne(5, (tag) => request(email.replace("@", `+${tag}@`)));

    expect(await outcomeOf(request())).toBe("too-many");
  });

  test("so do the dotted spellings of a Gmail address", async () => {
    const name = uniqueId();
    await oneByOne(5, () => request(`s.am${name}@gmail.com`));

    expect(await outcomeOf(request(`sa.m${name}@googlemail.com`))).toBe("too-many");
  });

  test("an address whose state the first release stored can sign in", async () => {
    const stored = { liveCode: null, requests: [{ id: "a", at: 1 }], forgetAt: new Date() };
    await signInStateOf(backend.db, email).withConverter(null).set(stored);

    expect(await outcomeOf(signIn())).toBe("ok");
  });
});

describe("one network", () => {
  test("cannot have codes mailed to address after address", async () => {
    await oneByOne(MAX_UNUSED_CODES_A_NETWORK_AN_HOUR, () => request(anAddress()));

    expect(await outcomeOf(request(email, aCaller(owner.network)))).toBe("too-many");
  });

  test("can sign in a large crew", async () => {
    await oneByOne(MAX_UNUSED_CODES_A_NETWORK_AN_HOUR, () => signIn(anAddress()));

    expect(await outcomeOf(signIn())).toBe("ok");
  });
});

describe("a stranger", () => {
  const askFromManyNetworks = () =>
    oneByOne(MAX_CODES_A_MAILBOX_A_DAY, () => request(email, aCaller()));

  test("cannot use up the owner's codes", async () => {
    const stranger = aCaller();
    await oneByOne(8, () => outcomeOf(request(email, stranger)));

    expect(await outcomeOf(signIn())).toBe("ok");
  });

  test("cannot void the owner's code by asking for another", async () => {
    const code = await getCode();
    await request(email, aCaller());

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("cannot use up the owner's tries, even from the same network", async () => {
    const code = await getCode();
    await guessWrong(code, 8, aCaller(owner.network));

    expect(await outcomeOf(verify(code))).toBe("ok");
  });

  test("gets five guesses at the owner's code, however many devices they use", async () => {
    const code = await getCode();
    await oneByOne(5, () => guessWrong(code, 1, aCaller()));

    expect(await outcomeOf(verify(code, email, aCaller()))).toBe("too-many");
  });

  test("with many networks gets only so many codes to guess at", async () => {
    await askFromManyNetworks();

    expect(await outcomeOf(request(email, aCaller()))).toBe("too-many");
  });

  test("with many networks cannot stop the owner where they have signed in before", async () => {
    await signIn();
    backend.advanceTime(millisecondsInDay);
    await askFromManyNetworks();

    expect(await outcomeOf(signIn())).toBe("ok");
  });
});
