import { readPastedAddresses } from "@/domain/company/pasted-addresses";

const emailsIn = (pasted) => readPastedAddresses(pasted).map(({ email }) => email);

test.each(["\n", "\r\n", ", ", ";", " ", "\t"])("%j separates addresses", (separator) => {
  expect(emailsIn(`a@example.com${separator}b@example.com${separator}`)).toEqual([
    "a@example.com",
    "b@example.com",
  ]);
});

test.each([
  ["Sam Lee <Sam@example.com>", "Sam Lee"],
  ['"Lee, Sam" <sam@example.com>', "Lee, Sam"],
  ["Sam Lee\tsam@example.com", "Sam Lee"],
  ["<sam@example.com>", null],
  ["sam@example.com <sam@example.com>", null],
])("%j is named %j", (text, name) => {
  expect(readPastedAddresses(text)).toEqual([{ text, name, email: "sam@example.com" }]);
});

test.each(["sam", "sam@example", "sam lee@example.com", "Sam <>"])(
  "%j is kept, as no address",
  (text) => {
    expect(readPastedAddresses(text)).toMatchObject([{ text, email: null }]);
  },
);

test("a repeated address counts once", () => {
  expect(emailsIn("sam@example.com, SAM@example.com")).toEqual(["sam@example.com"]);
});
