import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ToolStack } from "@/components/holders/tool-stack";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { type Member, nameOfMember } from "@/domain/company/member";
import { describeHolding } from "@/domain/holders/holdings";
import type { Person } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { standingOf } from "./standing";

interface MemberRowProps {
  member: Member | Person;
  tools: readonly Tool[];
  /** What tells them from someone of the same name. */
  namesakeDetail: string | undefined;
}

export function MemberRow({ member, tools, namesakeDetail }: MemberRowProps): ReactElement {
  const navigation = useNavigation();
  const { isCompact, isTablet } = useLayout();
  const hasLogin = "role" in member;
  const ownName = hasLogin ? nameOfMember(member) : member.name;
  const name = useMe().id === member.id ? t("{{name}} (you)", { name: member.name }) : ownName;
  const { label, tone } = standingOf(member);
  const firmOrPhone = hasLogin ? null : (member.firm ?? member.phone);
  const facts = [describeHolding(tools), label, namesakeDetail ?? firmOrPhone].filter(Boolean);

  return (
    <Card padding="none">
      <ListRow
        aria-label={[name, ...facts].join(", ")}
        title={name}
        subtitle={facts.join(" · ")}
        leading={<Avatar name={ownName} tone={tone} />}
        trailing={!isCompact && <ToolStack tools={tools} max={isTablet ? 8 : 2} size={44} />}
        onPress={() => navigation.navigate("Member", { memberId: member.id })}
      />
    </Card>
  );
}
