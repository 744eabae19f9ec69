import { type ReactElement, useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";

import { SignOutSheet } from "./sign-out-sheet";

export function SignOutButton(button: Omit<ButtonProps, "onPress">): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      <SignOutSheet visible={isAsking} onClose={() => setAsking(false)} />
    </>
  );
}
