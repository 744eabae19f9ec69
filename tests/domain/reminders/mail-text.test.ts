import { morningMailOf } from "@/domain/reminders/morning-mail";
import { toDoFactsAt } from "@/domain/reminders/mornings";
import { applyRecord } from "@/domain/records/records";
import { aCheck, aTool } from "@/tests/support/builders";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";
import { rentedUntil, viewFor } from "@/tests/support/reminders";
import { ana, ben, olga } from "@/tests/support/to-do";

const TUESDAY = Date.parse("2027-01-05T06:00-06:00");
const FRIDAY = Date.parse("2027-01-08T06:00-06:00");
const LINKS = { webUrl: "https://toolhand.test", stopUrl: "https://toolhand.test/stop" };

const aLift = (returnBy) => aTool({ id: "lift", ...rentedUntil(returnBy, ana) });
const missingTools = (count) =>
  Array.from({ length: count }, (_, index) => aMissingTool({ id: `tool-${index}` }));

function mailTo(member, tools, now = TUESDAY) {
  const view = viewFor(member, tools, { name: "Acme", timeZone: "America/Chicago" });
  return morningMailOf(toDoFactsAt(view, now), LINKS);
}

test("the mail names what is due, with links to the tool, to To do and to stop it", () => {
  expect(mailTo(ana, [aLift("2027-01-05")])).toEqual({
    subject: "1 thing to do at Acme",
    text: `Due
- Scissor lift
  Rental due at Sunbelt today
  https://toolhand.test/tools/lift

See it all in Toolhand:
https://toolhand.test/to-do

Stop the morning email:
https://toolhand.test/stop`,
  });
});

test("an inspection that is due links to its tool", () => {
  const fixedDates = { inspection: { day: "2027-01-05", enteredOn: "2027-01-04" } };

  expect(mailTo(olga, [aTool({ fixedDates })]).text).toContain("https://toolhand.test/tools/drill");
});

test("the office is mailed about a broken tool", () => {
  expect(mailTo(olga, [aBrokenTool()]).text).toContain("Broken\n- Hammer drill");
});

test("a field employee is not mailed about someone else's tool", () => {
  expect(mailTo(ben, [aLift("2027-01-05")])).toBeNull();
});

test("what is only coming up sends no mail", () => {
  expect(mailTo(ana, [aLift("2027-01-06")])).toBeNull();
});

test("a tool that has never been inspected sends no mail", () => {
  const harness = aTool({ intervals: { inspection: { count: 6, unit: "months" } } });

  expect(mailTo(olga, [harness])).toBeNull();
});

test("Friday's mail is sent for what falls due at the weekend", () => {
  expect(mailTo(ana, [aLift("2027-01-10")], FRIDAY).subject).toBe("Due this weekend at Acme");
});

test("a long section is cut to ten rows and a count of the rest", () => {
  const { text } = mailTo(olga, missingTools(500));

  expect(text.match(/\/tools\//g)).toHaveLength(10);
  expect(text).toContain("And 490 more");
});

test("a long section does not crowd out a later one", () => {
  expect(mailTo(olga, [...missingTools(50), aLift("2027-01-04")]).text).toContain("Scissor lift");
});

test("a long comment is cut to one line", () => {
  const tool = applyRecord(aTool(), aCheck({ result: "broken", comment: "Smokes.\n".repeat(500) }));

  expect(mailTo(olga, [tool]).text.match(/^.*Smokes.*$/gm)).toEqual([
    expect.stringMatching(/^.{100,130}…$/),
  ]);
});

test("last evening is yesterday by the company's clock, wherever the server runs", () => {
  const capturedAt = Date.parse("2027-01-04T20:00-06:00");
  const tool = applyRecord(aTool(), aCheck({ result: "broken", capturedAt }));

  expect(mailTo(olga, [tool]).text).toContain("Reported broken yesterday");
});
