import { noConnection } from "@/services/connection-errors";
import { createWorker } from "@/sync/worker";

let triedAt, worker;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  triedAt = [];
  worker = createWorker(async () => {
    triedAt.push(Date.now() / 1000);
    throw noConnection();
  });
  worker.wake();
});

afterEach(() => jest.useRealTimers());

test("work that keeps failing is tried at doubling intervals, capped at 30 seconds", async () => {
  await jest.advanceTimersByTimeAsync(125_000);

  expect(triedAt).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 121]);
});

test("a wake cuts the wait short", async () => {
  await jest.advanceTimersByTimeAsync(40_000);

  worker.wake();

  expect(triedAt.at(-1)).toBe(40);
});

test("a stopped worker tries no more", async () => {
  worker.stop();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(triedAt).toEqual([0]);
});
