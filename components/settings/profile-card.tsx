import { type ReactElement, useState } from "react";

import { MemberIdentity } from "@/components/crew/member-identity";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useMe } from "@/hooks/use-company-view";

import { NameSheet } from "./name-sheet";
import { OwnPhoneButton } from "./own-phone-button";

export function ProfileCard(): ReactElement {
  const call = useCall();
  const me = useMe();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Card>
      <MemberIdentity member={me} />
      <ButtonRow>
        <Button
          label={t("Change your name")}
          variant="tinted"
          size="medium"
          onPress={() => setRenaming(true)}
        />
        <OwnPhoneButton />
      </ButtonRow>
      <NameSheet
        visible={isRenaming}
        title={t("What should the crew call you?")}
        label={t("Your name")}
        name={me.name}
        onSave={(name) => call("renameSelf", { name })}
        onClose={() => setRenaming(false)}
      />
    </Card>
  );
}
