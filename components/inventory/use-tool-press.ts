import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";

import type { TouchableProps } from "@/components/ui/touchable";
import type { Tool } from "@/domain/tools/tool";

import type { ToolSelection } from "./use-tool-selection";

export interface PickableTool {
  tool: Tool;
  /** Undefined while the user is only browsing. */
  isPicked: boolean | undefined;
  onPick: ToolSelection["change"];
}

/** A press opens the tool and a long press picks it. Once picking has begun, a press picks too. */
export function useToolPress({ tool, isPicked, onPick }: PickableTool): TouchableProps {
  const navigation = useNavigation();
  const toggle = (): void => onPick({ type: "toggle", tool });

  function hold(): void {
    void selectionAsync();
    toggle();
  }

  if (isPicked === undefined) {
    return {
      onPress: () => navigation.navigate("ToolDetail", { toolId: tool.id }),
      onLongPress: hold,
    };
  }
  return {
    role: "checkbox",
    "aria-checked": isPicked,
    onPress: toggle,
    // Without it, lifting the finger that began the picking would count as a press and undo it.
    onLongPress: hold,
  };
}
