import { chatLinesOf } from "@/domain/support/support";
import { at } from "@/tests/support/builders";

const aMessage = (id, time, fields = {}) => ({
  id,
  authorId: "ana",
  text: "Hello",
  createdAt: at(time),
  ...fields,
});

test("a message that seemed to fail but reached the server shows once, as sent", () => {
  const lines = chatLinesOf(
    [aMessage("one", "10:00")],
    [aMessage("one", "10:00", { delivery: "failed" })],
  );

  expect(lines).toMatchObject([{ id: "one", delivery: "sent" }]);
});

test("an unsent message stays in sight, after any that came later", () => {
  const stored = [aMessage("early", "09:00"), aMessage("late", "11:00")];

  const lines = chatLinesOf(stored, [aMessage("unsent", "10:00", { delivery: "failed" })]);

  expect(lines.map(({ id }) => id)).toEqual(["unsent", "late", "early"]);
});
