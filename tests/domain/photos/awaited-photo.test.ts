import { millisecondsInDay } from "date-fns/constants";

import { describeAwaitedPhoto } from "@/domain/photos/awaited-photo";
import { aMember, aPhotoKey, at } from "@/tests/support/builders";

const now = at("10:00");
const directory = {
  members: new Map([["ana", aMember({ name: "Ana Reyes" })]]),
  projects: new Map(),
};
const takenAt = (time: number) => aPhotoKey(`${time}-first`, "ana");

test("a photo taken less than a day ago is on its way", () => {
  const photoKey = takenAt(now - millisecondsInDay + 1);

  expect(describeAwaitedPhoto({ photoKey }, directory, now)).toBe("Photo on its way");
});

test("a photo taken a day ago names whose phone has not sent it", () => {
  const photoKey = takenAt(now - millisecondsInDay);

  expect(describeAwaitedPhoto({ photoKey }, directory, now)).toBe("Waiting for Ana Reyes’s phone");
});

test("the record's time counts over that of a phone whose clock is slow", () => {
  const photo = { photoKey: takenAt(now - 3 * millisecondsInDay), recordedAt: now };

  expect(describeAwaitedPhoto(photo, directory, now)).toBe("Photo on its way");
});
