import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { t } from "@/domain/language/words";

interface CountFirstButtonProps {
  holderId: string;
  /** Closes the sheet that the button is in. */
  onPress: () => void;
}

/** Offered before a person is removed or a job is archived. */
export function CountFirstButton({ holderId, onPress }: CountFirstButtonProps): ReactElement {
  const navigation = useNavigation();

  function start(): void {
    onPress();
    navigation.navigate("Count", { holderId });
  }

  return (
    <Button
      label={t("Count the tools first")}
      icon="checklist"
      variant="tinted"
      size="medium"
      onPress={start}
    />
  );
}
