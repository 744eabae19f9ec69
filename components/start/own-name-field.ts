import { t } from "@/domain/language/words";

/** The same field whether someone starts a company or joins one. */
export const ownNameField = () =>
  ({
    name: "memberName",
    label: t("Your name"),
    hint: t("Your crew sees this on every hand-over."),
    autoCapitalize: "words",
    autoComplete: "name",
    enterKeyHint: "done",
  }) as const;
