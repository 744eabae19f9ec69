import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { InlineError } from "@/components/ui/inline-error";
import { AppError } from "@/domain/app-error";
import { type Invite, inviteLink } from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCompany } from "@/hooks/use-company-view";
import { useServices } from "@/hooks/use-services";

export function LinkButtons({ code, email }: Pick<Invite, "code" | "email">): ReactElement {
  const { device, settings } = useServices();
  const company = useCompany();
  const [isCopied, setCopied] = useState(false);
  const link = inviteLink(settings.webUrl, code);

  const share = useAction(async () =>
    device.shareText?.(
      t("Join {{name}} on Toolhand. Sign in as {{email}}.\n{{link}}", {
        name: company.name,
        email,
        link,
      }),
    ),
  );
  const copy = useAction(async () => {
    const isOnClipboard = await setStringAsync(link);
    if (!isOnClipboard)
      throw new AppError("not-allowed", t("Copy the link from here: {{link}}", { link }));
    setCopied(true);
  });

  return (
    <>
      <ButtonRow>
        {device.shareText && (
          <Button
            label={t("Share link")}
            variant="tinted"
            size="medium"
            onPress={() => void share.run()}
          />
        )}
        <Button
          label={isCopied ? t("Copied") : t("Copy link")}
          icon={isCopied ? "check" : undefined}
          variant="tinted"
          size="medium"
          onPress={() => void copy.run()}
        />
      </ButtonRow>
      <InlineError message={(copy.problem ?? share.problem)?.message} />
    </>
  );
}
