import { type ReactElement, useState } from "react";

import { LineButton } from "@/components/to-do/to-do-line";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { vendorReturnOf } from "@/domain/due/due";
import { t } from "@/domain/language/words";
import { mayReportVendorReturn } from "@/domain/records/kinds/return-update";
import type { Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";

import { ExtendLoanSheet } from "./extend-loan-sheet";
import { RentalSheet } from "./rental-sheet";
import { VendorReturnSheet } from "./vendor-return-sheet";

export function ExtendLoanButton({ tools }: { tools: readonly Tool[] }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LineButton label={t("Extend")} onPress={() => setOpen(true)} />
      <ExtendLoanSheet visible={isOpen} tools={tools} onClose={() => setOpen(false)} />
    </>
  );
}

export function RentalButtons({ tool }: { tool: Tool }): ReactElement {
  const me = useMe();
  const [open, setOpen] = useState<"rental" | "return" | null>(null);
  const close = (): void => setOpen(null);
  const isReportedBack = vendorReturnOf(tool) !== null;
  return (
    <>
      {mayChange(me, tool) && (
        <LineButton
          label={isReportedBack ? t("Still rented") : t("Extend")}
          onPress={() => setOpen("rental")}
        />
      )}
      {(isReportedBack ? isAdmin(me) : mayReportVendorReturn(me, tool)) && (
        <LineButton
          label={isReportedBack ? t("Retire") : t("Returned")}
          aria-label={isReportedBack ? t("Retire") : t("Returned to vendor")}
          onPress={() => setOpen("return")}
        />
      )}
      <RentalSheet visible={open === "rental"} tool={tool} onClose={close} />
      <VendorReturnSheet visible={open === "return"} tool={tool} onClose={close} />
    </>
  );
}
