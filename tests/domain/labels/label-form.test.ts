import { labelFormSchema } from "@/domain/labels/label-job";

function faultyFields({ paperId = "avery5160", startAt = "1", blankCount = "30" }) {
  const { error } = labelFormSchema.safeParse({ layout: { paperId, startAt }, blankCount });
  return error?.issues.map(({ path }) => path.join(".")) ?? [];
}

test("a sheet's last label is a place to start", () => {
  expect(faultyFields({ paperId: "averyL7160", startAt: "21" })).toEqual([]);
});

test.each(["22", "0", "", "1.5", "top"])("a sheet of 21 can't start at “%s”", (startAt) => {
  expect(faultyFields({ paperId: "averyL7160", startAt })).toEqual(["layout.startAt"]);
});

test.each(["0", "2001", "2.5", "many"])("“%s” blank labels are refused", (blankCount) => {
  expect(faultyFields({ blankCount })).toEqual(["blankCount"]);
});
