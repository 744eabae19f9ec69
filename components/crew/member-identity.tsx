import type { ReactElement } from "react";

import { Identity, IDENTITY_PICTURE_SIZE } from "@/components/holders/identity";
import { Avatar } from "@/components/ui/avatar";
import { Pill } from "@/components/ui/pill";
import { type Member, nameOfMember } from "@/domain/company/member";

import { standingOf } from "./standing";

export function MemberIdentity({ member }: { member: Member }): ReactElement {
  const standing = standingOf(member);
  return (
    <Identity
      picture={
        <Avatar name={nameOfMember(member)} tone={standing.tone} size={IDENTITY_PICTURE_SIZE} />
      }
      name={nameOfMember(member)}
      detail={member.email}
    >
      <Pill {...standing} />
    </Identity>
  );
}
