import { FUNCTIONS_REGION } from "@/domain/operations/region";
import firebaseConfig from "@/firebase.json";
import { usersIn } from "@/functions/collections";
import { oneClickUrl, stopLinkFor, stopPageUrl } from "@/functions/reminders/mail-switch";
import { readSettings } from "@/functions/settings";
import { outcomeOf, testBackend } from "@/tests/support/backend";
import { makeUser } from "@/tests/support/company";
import { PROJECT_ID, stack } from "@/tests/support/stack";

const backend = testBackend({ settings: readSettings(process.env).server });

let user, link;
beforeEach(async () => {
  user = await makeUser(backend);
  link = stopLinkFor(backend, user.id);
});

const isOff = async () =>
  Boolean((await usersIn(backend.db).doc(user.id).get()).get("isMorningMailOff"));

const withSomeoneElsesSignature = () => ({ ...stopLinkFor(backend, "ben"), userId: user.id });

/** Asks the function that Hosting passes the header's address on to. */
function request(method, stopLink) {
  const { pathname, search } = new URL(oneClickUrl(backend, stopLink));
  const rewrite = firebaseConfig.hosting.rewrites.find(({ source }) => source === pathname);
  const path = [PROJECT_ID, FUNCTIONS_REGION, rewrite.function.functionId].join("/");
  return fetch(`${stack.url("functions")}/${path}${search}`, { method, redirect: "manual" });
}

describe("the address in a mail's List-Unsubscribe header", () => {
  test("switches the mail off on a POST", async () => {
    const { status } = await request("POST", link);

    expect([status, await isOff()]).toEqual([200, true]);
  });

  test("only leads to the page on a GET, which a mail scanner sends", async () => {
    const { headers } = await request("GET", link);

    expect([headers.get("location"), await isOff()]).toEqual([stopPageUrl(backend, link), false]);
  });

  test("refuses someone else's signature", async () => {
    const { status } = await request("POST", withSomeoneElsesSignature());

    expect([status, await isOff()]).toEqual([403, false]);
  });
});

describe("the page's call", () => {
  const stop = (stopLink) => outcomeOf(backend.call(null, "stopMorningMail", stopLink));

  test("refuses someone else's signature", async () => {
    expect([await stop(withSomeoneElsesSignature()), await isOff()]).toEqual([
      "not-allowed",
      false,
    ]);
  });

  test("refuses a link that was cut short", async () => {
    expect(await stop({ ...link, signature: link.signature.slice(0, 9) })).toBe("not-allowed");
  });

  test("does not bring a deleted account back", async () => {
    await stop(stopLinkFor(backend, "deleted"));

    expect((await usersIn(backend.db).doc("deleted").get()).exists).toBe(false);
  });
});
