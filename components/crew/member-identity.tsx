import type { ReactElement } from "react";

import { Identity, IDENTITY_PICTURE_SIZE } from "@/components/holders/identity";
import { Avatar } from "@/components/ui/avatar";
import { Pill } from "@/components/ui/pill";
import type { Member } from "@/domain/company/member";

import { standingOf } from "./standing";

export function MemberIdentity({ member }: { member: Member }): ReactElement {
  const standing = standingOf(member);
  return (
    <Identity
      picture={<Avatar name={member.name} tone={standing.tone} size={IDENTITY_PICTURE_SIZE} />}
      name={member.name}
      detail={member.email}
    >
      <Pill {...standing} />
    </Identity>
  );
}
