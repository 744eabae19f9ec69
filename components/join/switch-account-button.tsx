import { type ReactElement, useState } from "react";

import { SignOutSheet } from "@/components/account/sign-out-sheet";
import { Button } from "@/components/ui/button";

export function SwitchAccountButton(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Use another email" onPress={() => setAsking(true)} />
      <SignOutSheet visible={isAsking} onClose={() => setAsking(false)} />
    </>
  );
}
