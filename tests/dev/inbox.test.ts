import { readSettings } from "@/functions/settings";
import { createSmtpMailer } from "@/functions/smtp-mailer";
import { uniqueId } from "@/tests/support/backend";
import { inboxOf, signInCodeSentTo } from "@/tests/support/stack";

const mailer = createSmtpMailer(readSettings(process.env).smtp);
const anAddress = () => `${uniqueId()}@example.com`;

test("a message sent over SMTP is listed as it was written", async () => {
  const to = anAddress();

  await mailer.send({ to, subject: "Join <b>A & B</b>", text: "Nivel láser ½ in\n" });

  expect(await inboxOf(to)).toMatchObject([
    { subject: "Join <b>A & B</b>", text: "Nivel láser ½ in\n" },
  ]);
});

test("a message is not listed for another address", async () => {
  await mailer.send({ to: anAddress(), subject: "Hello", text: "Hello" });

  expect(await inboxOf(anAddress())).toEqual([]);
});

test("of two sign-in codes, the newer is read", async () => {
  const to = anAddress();

  await mailer.send({ to, subject: "Code", text: "Your code is 111111." });
  await mailer.send({ to, subject: "Code", text: "Your code is 222222." });

  expect(await signInCodeSentTo(to)).toBe("222222");
});
