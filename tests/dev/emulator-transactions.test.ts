import { testBackend } from "@/tests/support/backend";

const { db } = testBackend();

test("a transaction that the emulator closed is run again", async () => {
  const closed = new Error("3 INVALID_ARGUMENT: Transaction is invalid or closed.");
  const work = jest.fn().mockRejectedValueOnce(closed).mockResolvedValue("done");

  expect(await db.runTransaction(async () => work())).toBe("done");
});

test("any other failure ends the transaction", async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error("Refused")).mockResolvedValue("done");

  await expect(db.runTransaction(async () => work())).rejects.toThrow("Refused");
});
