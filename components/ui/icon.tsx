import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";

import { colors } from "@/theme";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = colors.textMuted }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
