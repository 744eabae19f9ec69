import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

interface ContactButtonProps {
  onPicked: (email: string) => void;
}

export function ContactButton({ onPicked }: ContactButtonProps): ReactElement | null {
  const { pickContact, openSettings } = useServices().device;
  const [emails, setEmails] = useState<string[]>([]);
  const [isChoosing, setChoosing] = useState(false);

  const pick = useAction(async () => {
    const contact = await pickContact?.();
    if (!contact) return;
    const [first, ...others] = new Set(contact.emails);
    if (!first)
      throw new AppError("invalid", t("That contact has no email address. Type one instead."));
    if (others.length === 0) return onPicked(first);
    setEmails([first, ...others]);
    setChoosing(true);
  });

  if (!pickContact) return null;
  return (
    <>
      <Button
        label={t("Pick a contact")}
        icon="contacts"
        variant="tinted"
        size="medium"
        onPress={() => void pick.run()}
      />
      {pick.problem?.code === "not-allowed" ? (
        <Banner
          tone="amber"
          icon="lock-outline"
          text={pick.problem.message}
          actionLabel={t("Open Settings")}
          onPress={() => void openSettings?.()}
        />
      ) : (
        <InlineError message={pick.problem?.message} />
      )}
      <PickerSheet
        visible={isChoosing}
        title={t("Which address?")}
        options={emails.map((email) => ({ value: email, label: email, icon: "mail-outline" }))}
        onSelect={onPicked}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
