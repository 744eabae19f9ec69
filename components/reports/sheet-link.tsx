import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useMe } from "@/hooks/use-company-view";

interface SheetLinkProps {
  holderId: string;
  /** For a phone's header, which has no room for the words. */
  asIcon?: boolean;
}

export function SheetLink({ holderId, asIcon = false }: SheetLinkProps): ReactElement | null {
  const navigation = useNavigation();
  if (!isAdmin(useMe())) return null;

  const label = t("Sheet to sign");
  const open = (): void => navigation.navigate("Reports", { report: "holders", holder: holderId });
  if (asIcon) return <IconButton icon="print" label={label} variant="neutral" onPress={open} />;
  return <Button label={label} variant="link" onPress={open} />;
}
