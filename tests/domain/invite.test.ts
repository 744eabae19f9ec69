import { inviteLink, inviteStateOf, maskEmail } from "@/domain/company/invite";
import { hasFreeSeat, seatsMissingFor } from "@/domain/plan/subscription";
import { at } from "@/tests/support/builders";

const anInvite = (fields = {}) => ({
  expiresAt: at("12:00"),
  usedBy: null,
  isRevoked: false,
  ...fields,
});

test("an invite is open until the moment it expires", () => {
  expect(inviteStateOf(anInvite(), at("12:00") - 1)).toBe("open");
  expect(inviteStateOf(anInvite(), at("12:00"))).toBe("expired");
});

test("a used invite is still called used after its date", () => {
  expect(inviteStateOf(anInvite({ usedBy: "sam" }), at("13:00"))).toBe("used");
});

test("a revoked invite is still called revoked after its date", () => {
  expect(inviteStateOf(anInvite({ isRevoked: true }), at("13:00"))).toBe("revoked");
});

test.each(["https://tools.example.com", "https://tools.example.com/"])(
  "a link under %s has one slash",
  (webUrl) => {
    expect(inviteLink(webUrl, "abc")).toBe("https://tools.example.com/join/abc");
  },
);

test("a masked address keeps its first letter and its domain", () => {
  expect(maskEmail("sam.lee@example.com")).toBe("s•••@example.com");
});

describe("a seat is free", () => {
  test("while there are fewer members than seats", () => {
    expect(hasFreeSeat({ status: "active", seats: 5 }, 4)).toBe(true);
    expect(hasFreeSeat({ status: "active", seats: 5 }, 5)).toBe(false);
  });

  test("always, for a company that never subscribed", () => {
    expect(hasFreeSeat(null, 500)).toBe(true);
  });
});

describe("the seats missing for the crew and those invited", () => {
  test("are one for each person past the paid seats", () => {
    expect(seatsMissingFor(5, { status: "active", seats: 3 })).toBe(2);
  });

  test("are none while seats are left over", () => {
    expect(seatsMissingFor(2, { status: "active", seats: 3 })).toBe(0);
  });

  test("are none once Pro has lapsed", () => {
    expect(seatsMissingFor(5, { status: "lapsed", seats: 3 })).toBe(0);
  });
});
