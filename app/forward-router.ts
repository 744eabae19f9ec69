import type { NavigationAction, Router, StackNavigationState } from "@react-navigation/native";

import type { StackParams } from "./routes";

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<StackParams>,
  Action
>;

/** Back over one step pops a screen. Over more, it brings the earlier screens back as they were. */
const STEPS_IN_A_JUMP = 2;

/**
 * React Navigation moves a browser's history by the change in a navigator's `history`, or else in
 * its screens. The sidebar closes screens to open a place, which would count as going back and
 * erase the page that was left. So the stack keeps a `history`, in which such a jump goes forward.
 */
export function forwardRouter<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (next?.stale !== false || action.type === "RESET") return next;

      const opened = next.routes.length - state.routes.length;
      if (opened === 0) return next;
      const steps = action.type === "NAVIGATE" && opened < 0 ? STEPS_IN_A_JUMP : opened;
      const length = (state.history ?? state.routes).length + steps;
      return { ...next, history: Array.from({ length }, () => null) };
    },
  };
}
