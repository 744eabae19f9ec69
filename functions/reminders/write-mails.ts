import type { User } from "@/domain/account/user";
import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { viewOf } from "@/domain/mirror/company-view";
import { byId, EMPTY_MIRROR, type Mirror, withTools } from "@/domain/mirror/mirror";
import { morningMailOf } from "@/domain/reminders/morning-mail";
import { toDoFactsAt } from "@/domain/reminders/mornings";
import type { Backend } from "@/functions/backend";
import {
  type CompanyData,
  companyData,
  readableIn,
  unlessUnreadable,
  usersIn,
} from "@/functions/collections";
import { forReader } from "@/functions/shared/reader-locale";

import { stopLinkFor, stopPageUrl } from "./mail-switch";
import type { WaitingMail } from "./waiting-mails";

type WrittenMail = Omit<WaitingMail, "expiresAt">;

async function readUsersToMail({ db }: Backend, members: readonly Member[]): Promise<User[]> {
  const snapshots = await Promise.all(
    members.filter(({ active }) => active).map(({ id }) => usersIn(db).doc(id).get()),
  );
  return snapshots
    .flatMap((each) => unlessUnreadable(each.ref, () => each.data()) ?? [])
    .filter(({ isMorningMailOff }) => !isMorningMailOff);
}

/** The company as a phone would hold it, without its retired tools and answered requests. */
async function readMirror(data: CompanyData, company: Company, members: Member[]): Promise<Mirror> {
  const [people, projects, categories, requests, tools] = await Promise.all([
    data.people.get().then(readableIn).then(byId),
    data.projects.get().then(readableIn).then(byId),
    data.categories.get().then(readableIn).then(byId),
    data.requests.where("state", "==", "pending").get().then(readableIn).then(byId),
    data.tools.where("retirement", "==", null).get().then(readableIn),
  ]);
  const rest = { company, members: byId(members), people, projects, categories, requests };
  return withTools({ ...EMPTY_MIRROR, ...rest, isComplete: true }, tools);
}

/** Reads the company once, and words a mail for each member who has something due or wrong. */
export async function writeMorningMails(
  backend: Backend,
  company: Company,
): Promise<WrittenMail[]> {
  const data = companyData(backend.db, company.id);
  const members = readableIn(await data.members.get());
  const users = await readUsersToMail(backend, members);
  if (users.length === 0) return [];
  const mirror = await readMirror(data, company, members);

  return users.flatMap(({ id: userId, locale }) => {
    const reader = { companyId: company.id, userId };
    const view = viewOf(mirror, [], reader);
    if (!view) return [];
    const links = {
      webUrl: backend.settings.webUrl,
      stopUrl: stopPageUrl(backend, stopLinkFor(backend, userId)),
    };
    const words = forReader(locale, () => morningMailOf(toDoFactsAt(view, backend.now()), links));
    return words ? { ...reader, ...words } : [];
  });
}
