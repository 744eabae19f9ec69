import { coverageOf, keptInFrame, MAX_SCALE, WHOLE_PHOTO, zoomedBy } from "@/domain/photos/zoom";

const CORNER = { x: 0.25, y: -0.25 };

test("the spot under the fingers stays under them", () => {
  const { scale, x, y } = zoomedBy(WHOLE_PHOTO, 3, CORNER);

  expect({ x: x + CORNER.x * scale, y: y + CORNER.y * scale }).toEqual(CORNER);
});

test("zooming in stops at the limit", () => {
  expect(zoomedBy(WHOLE_PHOTO, 100, CORNER).scale).toBe(MAX_SCALE);
});

test("zooming right out centres the whole photo", () => {
  expect(zoomedBy({ scale: 3, x: 0.8, y: 0.2 }, 0.1, CORNER)).toEqual(WHOLE_PHOTO);
});

test("a wide photo in a tall frame can't be dragged out of sight", () => {
  const coverage = coverageOf(4 / 3, 1 / 2);

  expect(keptInFrame({ scale: 2, x: 9, y: 9 }, coverage)).toEqual({ scale: 2, x: 0.5, y: 0 });
});
