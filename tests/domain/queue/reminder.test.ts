import { reminderTimeOf } from "@/domain/queue/reminder";
import { at } from "@/tests/support/builders";

const savedAt = (...times: string[]) => times.map((time) => ({ capturedAt: at(time) }));

describe("the reminder of unsent work", () => {
  test("is due an hour after the oldest Save, whatever is saved meanwhile", () => {
    expect(reminderTimeOf(savedAt("09:00", "09:40"), at("09:40"))).toBe(at("10:00"));
  });

  test("comes again an hour after a Save that follows the first reminder", () => {
    expect(reminderTimeOf(savedAt("09:00", "11:00"), at("11:00"))).toBe(at("12:00"));
  });

  test("is not repeated for the same work", () => {
    expect(reminderTimeOf(savedAt("09:00"), at("10:15"))).toBeNull();
  });

  test("is not put off by a clock that was fast at the Save", () => {
    expect(reminderTimeOf(savedAt("15:00"), at("09:00"))).toBe(at("10:00"));
  });
});
