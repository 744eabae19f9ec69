import type { Member } from "@/domain/company/member";
import type { AccessOf, OperationName, OutputOf, ParsedInputOf } from "@/domain/operations";
import type { Owner } from "@/domain/photos/photo-keys";
import type { Backend } from "@/functions/backend";

export interface AnyCaller {
  network: string;
}

export interface SignedInCaller {
  userId: string;
}

/** An active member of the company that the call named. */
export interface MemberCaller extends Owner {
  member: Member;
}

export interface Callers {
  anyone: AnyCaller;
  signedIn: SignedInCaller;
  member: MemberCaller;
  admin: MemberCaller;
}

/** Runs after the caller's access is checked and the input is parsed. It refuses by AppError. */
export type Handler<Name extends OperationName> = (
  backend: Backend,
  caller: Callers[AccessOf<Name>],
  input: ParsedInputOf<Name>,
) => Promise<OutputOf<Name>>;

export type HandlersFor<Names extends OperationName> = { [Name in Names]: Handler<Name> };
