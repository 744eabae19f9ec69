import type { ReactElement } from "react";

import { useLeftoverCount } from "@/components/sync/use-leftover-work";
import { useUnsentCount } from "@/components/sync/use-unsent-count";
import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import type { SheetProps } from "@/components/ui/sheets/sheet";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useIsInCompany } from "@/hooks/use-company-view";
import { useSession } from "@/hooks/use-session";

export function SignOutSheet(sheet: Pick<SheetProps, "visible" | "onClose">): ReactElement {
  const session = useSession();
  const isInCompany = useIsInCompany();
  const signOut = useAction(() => session.signOut());
  return (
    <ConfirmSheet
      {...sheet}
      title={t("Sign out?")}
      message={t("To get back in you will need signal and a new code from your email.")}
      confirmLabel={t("Sign out now")}
      destructive
      loading={signOut.isRunning}
      error={signOut.problem?.message}
      onConfirm={() => void signOut.run()}
    >
      {isInCompany ? <QueueWarning /> : <LeftoverWarning />}
    </ConfirmSheet>
  );
}

function QueueWarning(): ReactElement {
  return <UnsentWarning count={useUnsentCount()} />;
}

function LeftoverWarning(): ReactElement {
  return <UnsentWarning count={useLeftoverCount()} />;
}

function UnsentWarning({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-upload"
      title={t("{{count}} items not sent yet", {
        count,
        defaultValue_one: "{{count}} item not sent yet",
      })}
      text={t("Unsent work and photos wait on this device until you sign in here again.")}
    />
  );
}
