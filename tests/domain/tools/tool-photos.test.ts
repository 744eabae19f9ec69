import { photosBefore, withPhotoTimes } from "@/domain/tools/tool-photos";
import { aPhotoKey, at, aTool } from "@/tests/support/builders";

const takenAt = (time: string): string => aPhotoKey(`${at(time)}-photo`);
const original = takenAt("06:00");

test("a photo that was added later is not from before, whatever its phone's clock said", () => {
  const before = aTool({ photoKeys: [original] });
  const after = { ...before, photoKeys: [takenAt("07:00"), original] };

  expect(photosBefore(withPhotoTimes(before, after, at("09:00")), at("08:00"))).toEqual([original]);
});

test("a photo that the first release replaced goes by the time in its name", () => {
  expect(photosBefore(aTool({ photoKeys: [takenAt("09:00")] }), at("08:00"))).toEqual([]);
});
