import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Names a browser's tab, and its entry in the history, after the thing that the screen shows. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
