import { useLinkProps } from "@react-navigation/native";

import type { PageLink } from "@/components/ui/touchable";

export function useToolLink(toolId: string): PageLink {
  return useLinkProps({ screen: "ToolDetail", params: { toolId } });
}
