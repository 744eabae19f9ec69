import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { standingOf } from "@/components/crew/standing";
import { Identity, IDENTITY_PICTURE_SIZE } from "@/components/holders/identity";
import { IdentityCard } from "@/components/holders/identity-card";
import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { MergeHolderButton } from "@/components/merging/merge-holder-button";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Pill } from "@/components/ui/pill";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { changedFields } from "@/domain/fields";
import { type Person, type PersonDetails, personDetailsSchema } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

import { PersonSheet } from "./person-sheet";
import { PhoneButtons } from "./phone-buttons";
import { RemoveOrRestoreButton } from "./remove-or-restore-button";

export function PersonCard({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const tools = useHoldings("person").get(person.id) ?? [];
  const { name, firm, phone } = person;
  const standing = standingOf(person);

  return (
    <IdentityCard
      identity={
        <Identity
          picture={<Avatar name={name} tone={standing.tone} size={IDENTITY_PICTURE_SIZE} />}
          name={name}
          detail={[firm, phone].filter(Boolean).join(" · ")}
        >
          <Pill {...standing} />
          {!!phone && <PhoneButtons name={name} phone={phone} />}
        </Identity>
      }
      actions={
        mayChange(me, person) && (
          <>
            {!person.active && tools.length > 0 && <TransferAllButton tools={tools} />}
            {person.active && isAdmin(me) && (
              <Button
                label={t("Invite")}
                icon="person-add"
                size="medium"
                onPress={() => navigation.navigate("Invite", { personId: person.id })}
              />
            )}
            <ButtonRow>
              <EditButton person={person} />
              {isAdmin(me) && <MergeHolderButton type="person" merged={person} />}
              {isAdmin(me) && <RemoveOrRestoreButton person={person} toolCount={tools.length} />}
            </ButtonRow>
          </>
        )
      }
    />
  );
}

function EditButton({ person }: { person: Person }): ReactElement {
  const call = useCall();
  const [isOpen, setOpen] = useState(false);
  const [before, setBefore] = useState<PersonDetails>(person);

  function open(): void {
    setBefore(person);
    setOpen(true);
  }

  function save(after: PersonDetails): Promise<unknown> {
    const changes = changedFields(personDetailsSchema, before, after);
    return call("editPerson", { personId: person.id, changes });
  }

  return (
    <>
      <Button label={t("Edit")} variant="tinted" size="medium" onPress={open} />
      <PersonSheet
        visible={isOpen}
        title={t("Edit person")}
        details={before}
        onSave={save}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
