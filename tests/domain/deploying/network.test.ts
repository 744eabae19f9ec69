import { networkOf } from "@/functions/api/network";

const from = (forwardedFor) =>
  networkOf({
    headers: { "x-forwarded-for": forwardedFor },
    socket: { remoteAddress: "10.0.0.1" },
  });

test("addresses that the caller put in X-Forwarded-For are ignored", () => {
  expect(from("198.51.100.1, 198.51.100.2, 203.0.113.9")).toBe("203.0.113.9");
});

test("a request that no proxy forwarded comes from its socket's address", () => {
  expect(from(undefined)).toBe("10.0.0.1");
});

test("the IPv6 addresses of one site are one network", () => {
  expect(from("2001:db8:0:1::1")).toBe(from("2001:db8:0:ff:1234::9"));
});

test("another site's IPv6 address is another network", () => {
  expect(from("2001:db8:0:1::1")).not.toBe(from("2001:db8:0:100::1"));
});

test("an IPv4 address is the same when written as IPv6", () => {
  expect(from("::ffff:203.0.113.9")).toBe("203.0.113.9");
});
