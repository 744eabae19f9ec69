import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { type Member, ROLE_LABELS } from "@/domain/company/member";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { spacing } from "@/theme";

const CHOICES = [
  {
    role: "field",
    icon: "engineering",
    tone: "blue",
    subtitle: "Finds, adds and hands over tools.",
  },
  {
    role: "admin",
    icon: "admin-panel-settings",
    tone: "purple",
    subtitle: "Also runs the crew, approvals, imports and the plan.",
  },
] as const;

export function ChangeRoleButton({ member }: { member: Member }): ReactElement {
  const call = useCall();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const [chosen, setChosen] = useState(member.role);
  const save = useAction(async () => {
    await call("setRole", { memberId: member.id, role: chosen });
    setOpen(false);
    toast("Role changed");
  });

  function open(): void {
    setChosen(member.role);
    save.clearProblem();
    setOpen(true);
  }

  return (
    <>
      <Button label="Change role" variant="tinted" size="medium" onPress={open} />
      <ConfirmSheet
        visible={isOpen}
        title={`Role for ${member.name}`}
        confirmLabel="Save role"
        confirmDisabled={chosen === member.role}
        loading={save.isRunning}
        error={save.problem?.message}
        onConfirm={() => void save.run()}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label="Role" style={styles.choices}>
          {CHOICES.map(({ role, ...row }) => (
            <ListRow
              key={role}
              {...row}
              title={ROLE_LABELS[role]()}
              checked={role === chosen}
              onPress={() => setChosen(role)}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -spacing.md },
});
