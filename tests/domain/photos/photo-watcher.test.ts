import { createPhotoWatcher } from "@/services/photo-watcher";

const SECOND = 1000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function aWatchedBucket() {
  const stored = new Set<string>();
  const findStored = jest.fn(async (keys: string[]) => keys.filter((key) => stored.has(key)));
  return { stored, findStored, watch: createPhotoWatcher(findStored), listener: jest.fn() };
}

test("a screenful of photos is checked in one call", async () => {
  const { watch, findStored, listener } = aWatchedBucket();

  for (const key of ["drill", "saw", "drill"]) watch(key, listener);
  await jest.advanceTimersByTimeAsync(SECOND);

  expect(findStored.mock.calls).toEqual([[["drill", "saw"]]]);
});

test("an arrival is reported within a second", async () => {
  const { watch, stored, listener } = aWatchedBucket();
  watch("drill", listener);
  await jest.advanceTimersByTimeAsync(20 * SECOND);

  stored.add("drill");
  await jest.advanceTimersByTimeAsync(SECOND);

  expect(listener.mock.calls.flat()).toEqual(["unknown", "absent", "stored"]);
});

test("a photo that does not come is checked once a minute in the end", async () => {
  const { watch, findStored, listener } = aWatchedBucket();
  watch("drill", listener);
  await jest.advanceTimersByTimeAsync(300 * SECOND);
  findStored.mockClear();

  await jest.advanceTimersByTimeAsync(600 * SECOND);

  expect(findStored).toHaveBeenCalledTimes(10);
});

test("a failed check never reports a photo as absent", async () => {
  const { watch, findStored, listener } = aWatchedBucket();
  findStored.mockRejectedValue(new Error("The bucket is down."));

  watch("drill", listener);
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(listener).not.toHaveBeenCalledWith("absent");
});

test("a stored photo is checked only once", async () => {
  const { watch, stored, findStored, listener } = aWatchedBucket();
  stored.add("drill");
  watch("drill", listener);
  await jest.advanceTimersByTimeAsync(SECOND);

  watch("drill", listener);
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(findStored).toHaveBeenCalledTimes(1);
});

test("checks stop when nobody watches", async () => {
  const { watch, findStored, listener } = aWatchedBucket();
  const stop = watch("drill", listener);
  await jest.advanceTimersByTimeAsync(SECOND);

  stop();
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(findStored).toHaveBeenCalledTimes(1);
});
