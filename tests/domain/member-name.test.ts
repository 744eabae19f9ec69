import { asFormerMember } from "@/domain/account/account-deletion";
import { nameOfMember } from "@/domain/company/member";
import { DEFAULT_LOCALE, setLocaleSource } from "@/domain/language/locale";

const ana = { name: "Ana Reyes", email: "ana@example.com", active: true };

beforeEach(() => setLocaleSource(() => ({ language: "es", region: "MX" })));
afterEach(() => setLocaleSource(() => DEFAULT_LOCALE));

test("a deleted account is named in the reader's language", () => {
  expect(nameOfMember(asFormerMember(ana))).toBe("Exmiembro");
});

test("a deleted account that was stored with an English name is too", () => {
  expect(nameOfMember({ name: "Former member", email: "", active: false })).toBe("Exmiembro");
});

test("someone who was only removed keeps their name", () => {
  expect(nameOfMember({ ...ana, active: false })).toBe("Ana Reyes");
});
