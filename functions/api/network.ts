import type { IncomingMessage } from "node:http";

import ipaddr from "ipaddr.js";

/** A home or an office is given all the IPv6 addresses that share their first 56 bits. */
const IPV6_PREFIX_BYTES = 7;

/**
 * The network that a request came from. Google's front end adds the address that it saw to the end
 * of X-Forwarded-For. Every entry before that one is the caller's own word, and so is `request.ip`.
 */
export function networkOf({ headers, socket }: IncomingMessage): string {
  const forwarded = headers["x-forwarded-for"]?.toString().split(",").at(-1)?.trim();
  const address = forwarded ?? socket.remoteAddress ?? "";
  if (!ipaddr.isValid(address)) return "unknown";

  const parsed = ipaddr.process(address);
  if (parsed.kind() === "ipv4") return parsed.toString();
  return Buffer.from(parsed.toByteArray().slice(0, IPV6_PREFIX_BYTES)).toString("hex");
}
