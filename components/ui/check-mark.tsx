import type { ReactElement } from "react";

import { colors } from "@/theme";

import { Icon } from "./icon";

/** Only the picture: the row around it carries the role and the state. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  if (checked) return <Icon name="check-circle" size={26} color={colors.brand} />;
  return <Icon name="radio-button-unchecked" size={26} color={colors.control} />;
}
