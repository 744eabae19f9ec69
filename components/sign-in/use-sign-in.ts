import { useRef } from "react";

import { useCall } from "@/hooks/use-call";
import { useServices } from "@/hooks/use-services";
import { signInWithToken } from "@/services/auth.service";

export interface SignIn {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const { firebase } = useServices();
  const call = useCall();
  /** A code works once, so a retry after a dropped link reuses the token that it earned. */
  const earned = useRef<{ email: string; code: string; token: string } | null>(null);

  return {
    async requestCode(email) {
      await call("requestSignInCode", { email });
    },
    async verifyCode(email, code) {
      if (earned.current?.email !== email || earned.current.code !== code) {
        const { token } = await call("verifySignInCode", { email, code });
        earned.current = { email, code, token };
      }
      await signInWithToken(firebase, earned.current.token);
    },
  };
}
