import type { Member } from "./member";
import { isAdmin } from "./permissions";

export function activeOf<Someone extends Pick<Member, "active">>(
  members: Iterable<Someone>,
): Someone[] {
  return [...members].filter((member) => member.active);
}

/** A company always has an admin, so this one can be neither demoted nor removed. */
export function isLastAdmin(memberId: string, members: Iterable<Member>): boolean {
  const admins = activeOf(members).filter(isAdmin);
  return admins.length === 1 && admins[0]?.id === memberId;
}

/** The viewer first, and then by name. */
export function inCrewOrder<Someone extends Pick<Member, "id" | "name">>(
  members: Iterable<Someone>,
  viewerId: string,
): Someone[] {
  return [...members].sort(
    (a, b) => Number(b.id === viewerId) - Number(a.id === viewerId) || a.name.localeCompare(b.name),
  );
}
