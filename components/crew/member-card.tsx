import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IdentityCard } from "@/components/holders/identity-card";
import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Text } from "@/components/ui/text";
import { isLastAdmin } from "@/domain/company/crew";
import type { Member } from "@/domain/company/member";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

import { ChangeRoleButton } from "./change-role-button";
import { MemberIdentity } from "./member-identity";
import { RemoveMemberButton } from "./remove-member-button";

export function MemberCard({ member }: { member: Member }): ReactElement {
  const me = useMe();
  return (
    <IdentityCard
      identity={<MemberIdentity member={member} />}
      actions={isAdmin(me) && <AdminActions member={member} />}
    />
  );
}

function AdminActions({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { members } = useDirectory();
  const tools = useHoldings("member").get(member.id) ?? [];

  if (!member.active) {
    return (
      <>
        {tools.length > 0 && <TransferAllButton tools={tools} fromId={member.id} />}
        {!!member.email && (
          <Button
            label={t("Invite back")}
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate("Invite", { removedMemberId: member.id })}
          />
        )}
      </>
    );
  }
  if (isLastAdmin(member.id, members.values())) {
    return (
      <Text variant="label" tone="muted">
        {t("You are the only admin. To step down or leave, first make someone else an admin.")}
      </Text>
    );
  }
  return (
    <ButtonRow>
      <ChangeRoleButton member={member} />
      <RemoveMemberButton member={member} toolCount={tools.length} />
    </ButtonRow>
  );
}
