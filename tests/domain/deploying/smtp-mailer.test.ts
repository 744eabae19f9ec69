import { once } from "node:events";
import { text } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { createSmtpMailer } from "@/functions/smtp-mailer";

const DEADLINE_MS = 3000;
const MAIL = { to: "sam@example.com", subject: "Hello", text: "Hello, Sam." };

let server, logError;
beforeEach(() => {
  logError = jest
    .spyOn(jest.requireActual("firebase-functions/logger"), "error")
    .mockImplementation();
});
afterEach(() => {
  server?.close();
  logError.mockRestore();
});

/** Starts a real SMTP server, and gives its host and port. */
async function startServer(handlers = {}) {
  server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    authOptional: !handlers.onAuth,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return `127.0.0.1:${listener.address().port}`;
}

const sendTo = (url) => createSmtpMailer({ url, from: "app@example.com" }, DEADLINE_MS).send(MAIL);
const sendVia = async (handlers) => sendTo(`smtp://${await startServer(handlers)}`);

const reply = (responseCode, text) => Object.assign(new Error(text), { responseCode });
const answerWith = (code, text) => (_subject, _session, done) => done(reply(code, text));
const neverAnswer = () => {};
const acceptOnly = (user, password) => (login, _session, done) =>
  login.username === user && login.password === password
    ? done(null, { user })
    : done(reply(535, "Wrong password"));

describe("the login in SMTP_URL", () => {
  test.each(["a/b", "a#b", "a?b", "a@b", "a:b", "100%", "a+b c=", "ñ\\"])(
    "may have the password %s",
    async (password) => {
      const host = await startServer({ onAuth: acceptOnly("app@example.com", password) });

      expect(await sendTo(`smtp://app@example.com:${password}@${host}`)).toBe("sent");
    },
  );

  test("may be escaped already", async () => {
    const host = await startServer({ onAuth: acceptOnly("app", "a/b") });

    expect(await sendTo(`smtp://app:a%2Fb@${host}`)).toBe("sent");
  });

  test("when wrong, fails the mail without giving it up for good", async () => {
    const host = await startServer({ onAuth: acceptOnly("app", "right") });

    expect(await sendTo(`smtp://app:wrong@${host}`)).toBe("failed");
  });
});

describe("a URL that can't be read", () => {
  const url = "smtp://app:hunter2@127.0.0.1:port";

  test("fails only the mail", async () => {
    expect(await sendTo(url)).toBe("failed");
  });

  test("keeps its password out of the log", async () => {
    await sendTo(url);

    expect(JSON.stringify(logError.mock.calls)).not.toContain("hunter2");
  });
});

describe("a server that refuses", () => {
  test("an unknown recipient refuses for good", async () => {
    expect(await sendVia({ onRcptTo: answerWith(550, "No such user") })).toBe("refused");
  });

  test("the message itself refuses for good", async () => {
    const onData = (stream, _session, done) =>
      stream.resume().on("end", () => done(reply(554, "Looks like spam")));

    expect(await sendVia({ onData })).toBe("refused");
  });

  test("for now can be tried again", async () => {
    expect(await sendVia({ onRcptTo: answerWith(451, "Try later") })).toBe("failed");
  });

  test("the connection can be tried again", async () => {
    const host = await startServer();
    await new Promise((resolve) => server.close(resolve));

    expect(await sendTo(`smtp://${host}`)).toBe("failed");
  });

  test("has its reason logged", async () => {
    await sendVia({ onRcptTo: answerWith(550, "No such user") });

    expect(JSON.stringify(logError.mock.calls)).toContain("No such user");
  });
});

describe("a server that hangs", () => {
  test("before its greeting can be tried again", async () => {
    expect(await sendVia({ onConnect: neverAnswer })).toBe("failed");
  });

  test("after taking the message may still deliver it", async () => {
    expect(await sendVia({ onData: (stream) => stream.resume() })).toBe("unconfirmed");
  });
});

test("a mail that can be stopped carries the headers for one-click unsubscribing", async () => {
  let headers;
  const host = await startServer({
    async onData(stream, _session, done) {
      ({ headers } = await PostalMime.parse(await text(stream)));
      done();
    },
  });
  const mailer = createSmtpMailer({ url: `smtp://${host}`, from: "app@example.com" }, DEADLINE_MS);

  await mailer.send({ ...MAIL, unsubscribeUrl: "https://toolhand.test/unsubscribe?userId=sam" });

  expect(Object.fromEntries(headers.map(({ key, value }) => [key, value]))).toMatchObject({
    "list-unsubscribe": "<https://toolhand.test/unsubscribe?userId=sam>",
    "list-unsubscribe-post": "List-Unsubscribe=One-Click",
  });
});
