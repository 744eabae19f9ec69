import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { type Member, ROLE_LABELS } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { spacing } from "@/theme";

const CHOICES = [
  {
    role: "field",
    icon: "engineering",
    tone: "blue",
    subtitle: () => t("Finds, adds and hands over tools."),
  },
  {
    role: "admin",
    icon: "admin-panel-settings",
    tone: "purple",
    subtitle: () => t("Also runs the crew, approvals, imports and the plan."),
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
    toast(t("Role changed"));
  });

  function open(): void {
    setChosen(member.role);
    save.clearProblem();
    setOpen(true);
  }

  return (
    <>
      <Button label={t("Change role")} variant="tinted" size="medium" onPress={open} />
      <ConfirmSheet
        visible={isOpen}
        title={t("Role for {{name}}", { name: member.name })}
        confirmLabel={t("Save role")}
        confirmDisabled={chosen === member.role}
        loading={save.isRunning}
        error={save.problem?.message}
        onConfirm={() => void save.run()}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label={t("Role")} style={styles.choices}>
          {CHOICES.map(({ role, subtitle, ...row }) => (
            <ListRow
              key={role}
              {...row}
              subtitle={subtitle()}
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
