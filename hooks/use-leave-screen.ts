import { StackActions, useNavigation } from "@react-navigation/native";

/** For a screen that outlasts a sign-in or a change of company, which removes those beneath it. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    const home = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (home) navigation.dispatch(StackActions.replace(home));
  };
}
