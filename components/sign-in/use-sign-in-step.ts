import { useEffect, useState } from "react";

import { useSession } from "@/hooks/use-session";
import { forgetAwaitedCode, keepAwaitedCode, readAwaitedAddress } from "@/sync/kept-sign-in";
import { logUnexpected } from "@/sync/log";

interface Progress {
  step: "email" | "code";
  email: string;
}

export interface SignInStep extends Progress {
  goToCode: (email: string) => void;
  goToEmail: () => void;
}

/** How far signing in has come. After a restart it goes back to the code that was awaited. */
export function useSignInStep(): SignInStep {
  const { files } = useSession().services;
  const [progress, setProgress] = useState<Progress>({ step: "email", email: "" });

  useEffect(() => {
    readAwaitedAddress(files).then((email) => {
      if (email) setProgress({ step: "code", email });
    }, logUnexpected);
  }, [files]);

  return {
    ...progress,
    goToCode(email) {
      setProgress({ step: "code", email });
      void keepAwaitedCode(files, email);
    },
    goToEmail() {
      setProgress({ ...progress, step: "email" });
      void forgetAwaitedCode(files);
    },
  };
}
