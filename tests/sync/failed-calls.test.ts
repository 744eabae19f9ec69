import { isRetryable, problemOf } from "@/domain/app-error";
import { callOperation } from "@/services/api.service";

import { aSite, phoneOf } from "./support";

let site, phone, warn;
beforeEach(async () => {
  warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  site = await aSite();
  phone = await phoneOf(site.ana);
});
afterEach(() => warn.mockRestore());

const problemOfACall = () =>
  callOperation(phone.workspace.services.firebase, null, "listOwnInvites", {}).catch(problemOf);

test.each([404, 500, 503])(
  "a bare %i is the server's fault, and is tried again",
  async (status) => {
    void phone.link.answerWith(status, "functions");

    const problem = await problemOfACall();

    expect([problem.code, isRetryable(problem)]).toEqual(["server-down", true]);
  },
);

test("the cause of a server's fault is logged", async () => {
  void phone.link.answerWith(503, "functions");

  await problemOfACall();

  expect(warn.mock.calls.join()).toContain("503");
});

test("a rejected token asks for a new sign-in", async () => {
  void phone.link.answerWith(401, "functions");

  expect((await problemOfACall()).code).toBe("signed-out");
});

test("no answer from the functions is not put down to the signal while Firestore answers", async () => {
  phone.link.cut("functions");

  expect((await problemOfACall()).code).toBe("server-down");
});

test("no answer from anything is no signal", async () => {
  phone.goOffline();

  expect((await problemOfACall()).code).toBe("offline");
});

test("a refusal with a code that this app does not know is final, in the server's words", async () => {
  void phone.link.refuseCalls({ code: "yard-closed", message: "The yard is closed." });

  await phone.addTool();

  expect((await phone.itemAt("refused")).progress.problem).toEqual({
    code: "refused",
    message: "The yard is closed.",
  });
});

test("a new tool stays in the queue while the app is too old, and then goes out", async () => {
  const refused = phone.link.refuseCalls({ code: "update-app", message: "This app is too old." });
  const tool = await phone.addTool();
  await refused;

  await phone.goOnline();
  await phone.drained();

  expect(await site.company.readTool(tool.id)).toMatchObject({ name: tool.name });
});
