import { nextSignInCode } from "@/domain/account/sign-in-code";

test.each([
  ["a typed digit is added", "40", "407", "407"],
  ["a rubbed-out digit goes", "407188", "40718", "40718"],
  ["a letter is ignored", "407188", "407188x", "407188"],
  ["spaces in a pasted code are dropped", "", " 407 188\n", "407188"],
  ["other numbers around a pasted code are dropped", "", "For 10 minutes: 407188.", "407188"],
  ["a code pasted after a few digits replaces them", "40", "40123456", "123456"],
  ["a code pasted after a whole one replaces it", "407188", "407188123456", "123456"],
  ["typing on after a whole code starts a new one", "407188", "4071881", "1"],
  ["autofill that completes a begun code is taken whole", "40", "407188", "407188"],
])("%s", (_, before, text, code) => {
  expect(nextSignInCode(before, text)).toBe(code);
});
