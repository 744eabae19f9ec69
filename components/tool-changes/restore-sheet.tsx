import type { ReactElement } from "react";

import { t } from "@/domain/language/words";
import { nameOrCountOf } from "@/domain/tools/tool";

import { ChangeSheet, type ChangeSheetProps } from "./change-sheet";

export function RestoreSheet(props: ChangeSheetProps): ReactElement {
  const isMany = props.tools.length > 1;
  return (
    <ChangeSheet
      {...props}
      title={t("Restore {{name}}?", { name: nameOrCountOf(props.tools) })}
      message={
        isMany
          ? t("They go back into the inventory, with whoever had them last.")
          : t("It goes back into the inventory, with whoever had it last.")
      }
      confirmLabel={isMany ? t("Restore tools") : t("Restore tool")}
      readChange={async () => ({ type: "restore" })}
      doneMessage={(count) =>
        t("{{count}} tools restored", { count, defaultValue_one: "Tool restored" })
      }
    />
  );
}
