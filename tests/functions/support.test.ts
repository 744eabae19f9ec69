import { processMessage } from "@/functions/support/process-message";
import { outcomeOf, QUIET_PROJECT, testBackend, times, uniqueId } from "@/tests/support/backend";
import { readThread, say, storeMessage, textsIn } from "@/tests/support/chat";
import { makeCompany, makeUser } from "@/tests/support/company";

let backend, company, ana, staff;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  company = await makeCompany(backend, { name: "Acme" });
  ana = company.field;
  staff = await makeUser(backend, { isSupportStaff: true });
});

function later(write) {
  backend.advanceTime(1000);
  return write();
}
const ask = (text = "How do I import?") => later(() => say(backend, ana, text));
const reply = (text = "From Settings.") => later(() => say(backend, staff, text, { to: ana }));
const markRead = (reader, side, { threadId, messageId }) =>
  backend.call(reader, "markSupportRead", { threadId, side, upToMessageId: messageId });
const mailsTo = (address) => backend.mailer.sent.filter(({ to }) => to === address);

describe("a thread", () => {
  test("says who is asking, and from which company", async () => {
    await ask();

    expect((await readThread(backend, ana)).asker).toEqual({
      name: "Ana Reyes",
      email: ana.email,
      companyName: "Acme",
    });
  });

  test("can be started by someone with no company", async () => {
    const user = await makeUser(backend);

    await say(backend, user, "Where is my invite?");

    expect((await readThread(backend, user)).asker).toEqual({
      name: null,
      email: user.email,
      companyName: null,
    });
  });

  test("counts for each side what the other has written", async () => {
    await ask();
    await reply();
    await reply();

    expect(await readThread(backend, ana)).toMatchObject({
      staff: { unreadCount: 1 },
      user: { unreadCount: 2 },
    });
  });

  test("keeps its latest message when triggers run out of order", async () => {
    const first = await storeMessage(backend, ana, "First");
    await ask("Second");

    await processMessage(backend, first);

    expect((await readThread(backend, ana)).lastMessage.text).toBe("Second");
  });

  test("is not brought back by a reply to a deleted account", async () => {
    const gone = { id: uniqueId("gone") };

    await say(backend, staff, "Are you there?", { to: gone });

    expect(await readThread(backend, gone)).toBeUndefined();
    expect(await textsIn(backend, gone)).toEqual([]);
  });
});

describe("reading", () => {
  test("leaves a later reply unread", async () => {
    const seen = await reply();
    await reply();

    await markRead(ana, "user", seen);

    expect((await readThread(backend, ana)).user.unreadCount).toBe(1);
  });

  test("is not undone by a repeated trigger", async () => {
    const message = await reply();
    await markRead(ana, "user", message);

    await processMessage(backend, message);

    expect((await readThread(backend, ana)).user.unreadCount).toBe(0);
    expect(mailsTo(ana.email)).toHaveLength(1);
  });

  test("as the user is refused to their admin and to staff", async () => {
    const message = await reply();

    expect(await outcomeOf(markRead(company.admin, "user", message))).toBe("not-allowed");
    expect(await outcomeOf(markRead(staff, "user", message))).toBe("not-allowed");
  });

  test("as staff is refused to the user", async () => {
    expect(await outcomeOf(markRead(ana, "staff", await ask()))).toBe("not-allowed");
  });
});

describe("email", () => {
  test("tells the support address of a question once, with a link to its thread", async () => {
    await ask("How do I import?");
    await ask("Hello?");

    const mails = mailsTo("support@toolhand.test");
    expect(mails).toMatchObject([{ subject: "Support question from Ana Reyes" }]);
    expect(mails[0].text).toContain(`https://toolhand.test/support-desk?userId=${ana.id}`);
  });

  test("tells the user of a reply, and of no more until they have read it", async () => {
    await reply("One");
    await markRead(ana, "user", await reply("Two"));
    await reply("Three");

    expect(mailsTo(ana.email).map(({ text }) => text.split("\n")[0])).toEqual(["One", "Three"]);
  });

  test("goes once when the trigger runs several times at once", async () => {
    const message = await storeMessage(backend, ana, "Help");

    await Promise.all(times(3, () => processMessage(backend, message)));

    expect(backend.mailer.sent).toHaveLength(1);
    expect((await readThread(backend, ana)).staff.unreadCount).toBe(1);
  });

  test("that is refused for good does not make the trigger run again", async () => {
    const message = await storeMessage(backend, ana, "Help");
    backend.mailer.outcome = "refused";

    await expect(processMessage(backend, message)).resolves.toBeUndefined();
  });

  test("that could not be sent goes when the trigger is retried", async () => {
    const message = await storeMessage(backend, ana, "Help");
    backend.mailer.outcome = "failed";
    await expect(processMessage(backend, message)).rejects.toThrow("mail server");
    backend.mailer.outcome = "sent";

    await processMessage(backend, message);

    expect(backend.mailer.sent).toHaveLength(1);
  });
});
