import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { HolderRow } from "@/components/holders/holder-row";
import { Avatar } from "@/components/ui/avatar";
import type { Member } from "@/domain/member";
import type { Tool } from "@/domain/tool";
import { useMe } from "@/hooks/use-company-view";

import { standingOf } from "./standing";

interface MemberRowProps {
  member: Member;
  tools: readonly Tool[];
}

export function MemberRow({ member, tools }: MemberRowProps): ReactElement {
  const navigation = useNavigation();
  const isMe = useMe().id === member.id;
  const { label, tone } = standingOf(member);
  return (
    <HolderRow
      name={isMe ? `${member.name} (you)` : member.name}
      remark={label}
      leading={<Avatar name={member.name} tone={tone} />}
      tools={tools}
      onPress={() => navigation.navigate("Member", { memberId: member.id })}
    />
  );
}
